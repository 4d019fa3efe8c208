import { FIELD_LABELS as LABELS } from '@debris/core/setup/field-words';
import { ALL_WORK, KINDS, UNIT_RULES, UNIT_WORK, type Work } from '@debris/core/tickets/work';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import type { SchemaForm } from '../../kit/form/use-schema-form';
import { Columns, Section } from '../../kit/layout';
import type { ProjectValues } from './project-values';
import { timeZoneOptions } from './time-zones';

interface Props {
  form: SchemaForm<ProjectValues>;
}

export function NameFields({ form, isNew }: Props & { isNew: boolean }) {
  const [zones] = useState(() => timeZoneOptions(form.state.values.timeZone));
  const code = useSelector(form.store, (state) => state.values.shortCode.trim().toUpperCase());
  return (
    <Section title="Project">
      <form.AppField name="name">
        {(f) => <f.Text label="Project name" autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="eventName">
        {(f) => (
          <f.Text label={LABELS.eventName} hint="The storm, flood or fire" autoCapitalize="words" />
        )}
      </form.AppField>
      {isNew && (
        <form.AppField name="shortCode">
          {(f) => (
            <f.Text
              label="Short code"
              hint={`Begins every ticket number, as in ${code || 'CNTY'}-7F2A-000123. It cannot be changed later.`}
              autoCapitalize="characters"
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="timeZone">
        {(f) => (
          <f.Select label={LABELS.timeZone} hint="For labels and daily totals" options={zones} />
        )}
      </form.AppField>
      <form.AppField name="certValidityDays">
        {(f) => <f.Number label={LABELS.certValidityDays} unit="days" />}
      </form.AppField>
    </Section>
  );
}

export function ClaimFields({ form }: Props) {
  return (
    <Section title="For reports (optional)">
      <form.AppField name="applicant">
        {(f) => (
          <f.Text
            label={LABELS.applicant}
            hint="The county or city that makes the claim"
            autoCapitalize="words"
          />
        )}
      </form.AppField>
      <Columns min={200} gap="m">
        <form.AppField name="disasterNo">
          {(f) => <f.Text label={LABELS.disasterNo} autoCapitalize="characters" />}
        </form.AppField>
        <form.AppField name="contractNo">
          {(f) => <f.Text label={LABELS.contractNo} autoCapitalize="characters" />}
        </form.AppField>
      </Columns>
    </Section>
  );
}

const WORK_HINTS: Record<Work, string> = {
  load: 'From the curb to a disposal site',
  haulOut: 'From a temporary site to a final one',
  leaner: 'Paid by the tree',
  hanger: 'Paid by the tree',
  stump: 'Diameter converted to cubic yards',
  whiteGoods: 'Paid by the appliance',
};
const WORK_OPTIONS = ALL_WORK.map((value) => ({
  value,
  label: KINDS[value].label,
  hint: WORK_HINTS[value],
}));

export function WorkFields({ form }: Props) {
  const chosen = useSelector(form.store, (state) => state.values.work);

  /** A mistyped size must not block the save from a field that is no longer shown. */
  function restoreHiddenSizes({ value }: { value: Work[] }) {
    for (const work of UNIT_WORK) {
      if (UNIT_RULES[work].size && !value.includes(work)) {
        form.setFieldValue(
          `minimumSizesIn.${work}`,
          form.options.defaultValues?.minimumSizesIn[work],
        );
      }
    }
  }

  return (
    <Section title="Work">
      <form.AppField name="work" listeners={{ onChange: restoreHiddenSizes }}>
        {(f) => <f.Checklist label={LABELS.work} options={WORK_OPTIONS} />}
      </form.AppField>
      {UNIT_WORK.filter((work) => chosen.includes(work)).map((work) => {
        const { size } = UNIT_RULES[work];
        return (
          size && (
            <form.AppField key={work} name={`minimumSizesIn.${work}`}>
              {(f) => (
                <f.Number
                  label={`${KINDS[work].label}: smallest size`}
                  hint={`${size.label}. A smaller one is flagged.`}
                  unit="in"
                />
              )}
            </form.AppField>
          )
        );
      })}
    </Section>
  );
}
