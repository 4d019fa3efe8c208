import { FIELD_LABELS as LABELS } from '@debris/core/setup/field-words';
import { USUAL_RADIUS_M } from '@debris/core/imports/site-import';
import { isFarFromProject } from '@debris/core/setup/needs';
import type { Site } from '@debris/core/setup/rows';
import { useSelector } from '@tanstack/react-form';
import { useMemo, useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { useDialogs } from '../../kit/dialogs';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Columns, Stack } from '../../kit/layout';
import { Empty } from '../../kit/states';
import type { ScreenProps } from '../../navigation/route';
import { useGoBack } from '../use-go-back';
import { farWarning } from './describe-site';
import { SitePlace } from './site-place';
import { siteFormSchema, siteValues } from './site-values';

const KINDS = [
  { value: 'loading', label: 'Loading' },
  { value: 'disposal', label: 'Disposal' },
];

function SiteForm({ site, preset }: { site?: Site; preset?: string }) {
  const client = useClient();
  const dialogs = useDialogs();
  const goBack = useGoBack('Sites');
  const { sites } = useSetup();
  const [{ id, version, defaultValues }] = useState(() => ({
    id: site?.id ?? client.newId(),
    version: site?.version,
    defaultValues: siteValues(site, preset),
  }));
  const form = useSchemaForm({
    schema: useMemo(
      () => siteFormSchema([...sites.values()].filter((other) => other.id !== id)),
      [sites, id],
    ),
    defaultValues,
    async onSubmit(values) {
      const isFar = isFarFromProject(client.data.boundary(), values);
      if (isFar && !(await dialogs.warn(farWarning(1)))) return false;
      await client.edits.save('site', id, values, version);
      goBack();
    },
  });
  const isDisposal = useSelector(form.store, (state) => state.values.kind === 'disposal');

  function suggestRadius({ value }: { value: Site['kind'] }) {
    const suggested = USUAL_RADIUS_M[value === 'loading' ? 'disposal' : 'loading'];
    if (!site && form.state.values.radiusM === suggested)
      form.setFieldValue('radiusM', USUAL_RADIUS_M[value]);
  }

  return (
    <FormScreen form={form} width="page">
      <Columns min={380} gap="xl">
        <Stack gap="l">
          <form.AppField name="name">
            {(f) => <f.Text label="Site name" autoCapitalize="words" />}
          </form.AppField>
          <form.AppField name="kind" listeners={{ onChange: suggestRadius }}>
            {(f) => <f.Choice label={LABELS.kind} options={KINDS} />}
          </form.AppField>
          {isDisposal && (
            <Stack gap="xs">
              <form.AppField name="temporary">
                {(f) => (
                  <f.Checkbox
                    label={LABELS.temporary}
                    hint="Debris is hauled out again from here"
                  />
                )}
              </form.AppField>
              <form.AppField name="weighs">
                {(f) => <f.Checkbox label={LABELS.weighs} hint="Tickets close by weight" />}
              </form.AppField>
            </Stack>
          )}
          <form.AppField name="radiusM">
            {(f) => (
              <f.Number
                label={LABELS.radiusM}
                hint="How far the site reaches from its point"
                unit="m"
              />
            )}
          </form.AppField>
          {site && (
            <form.AppField name="active">
              {(f) => (
                <f.Checkbox
                  label={LABELS.active}
                  hint="Offered on new tickets. Old tickets keep it either way."
                />
              )}
            </form.AppField>
          )}
        </Stack>
        <SitePlace form={form} />
      </Columns>
    </FormScreen>
  );
}

export function NewSiteScreen({ params }: ScreenProps<'NewSite'>) {
  return <SiteForm preset={params?.kind} />;
}

export function SiteScreen({ params }: ScreenProps<'Site'>) {
  const site = useSetup().sites.get(params.siteId);
  if (!site)
    return (
      <Empty title="Site not found" message="Choose one from the list of sites." drawing="map" />
    );
  return <SiteForm key={site.id} site={site} />;
}
