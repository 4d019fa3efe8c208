import { graphql } from '@debris/client/api/graphql';
import { bandedBy, rateSchema } from '@debris/core/billing/rate';
import { ANY_CONTRACTOR, debrisScope } from '@debris/core/billing/rate-words';
import { kindsInUse } from '@debris/core/tickets/work';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { useFactId } from '../../app/use-fact-id';
import { Button } from '../../kit/button';
import { useDialogs } from '../../kit/dialogs';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Columns } from '../../kit/layout';
import { Notice } from '../../kit/notice';
import { Online } from '../../kit/online';
import { Empty } from '../../kit/states';
import { useNav, type ScreenProps } from '../../navigation/route';
import { debrisOptions, kindOptions } from '../../office/options';
import { useContractors } from '../use-contractors';
import { BandFields, EMPTY_BAND, type RateDraft } from './band-fields';
import { useRates } from './use-rates';

const SaveRate = graphql(`
  mutation SaveRate($projectId: UUID!, $id: UUID!, $baseVersion: Int!, $values: JSON!) {
    saveRate(projectId: $projectId, id: $id, baseVersion: $baseVersion, values: $values)
  }
`);

const RemoveRate = graphql(`
  mutation RemoveRate($projectId: UUID!, $id: UUID!, $baseVersion: Int!) {
    removeRate(projectId: $projectId, id: $id, baseVersion: $baseVersion)
  }
`);

const STUMP_UNITS = [
  { value: false, label: 'Cubic yard' },
  { value: true, label: 'Stump' },
];

function useKinds() {
  const { project, sites } = useSetup();
  return kindsInUse(project.work, [...sites.values()]);
}

function RateForm({ rate }: { rate: RateDraft & { id: string; version: number } }) {
  const { api } = useClient();
  const nav = useNav();
  const dialogs = useDialogs();
  const setup = useSetup();
  const [{ id, version, ...draft }] = useState(rate);
  const rateKey = { projectId: setup.project.id, id, baseVersion: version };
  const form = useSchemaForm({
    schema: rateSchema,
    defaultValues: draft as RateDraft,
    async onSubmit(values) {
      await api.mutate(SaveRate, { ...rateKey, values });
      nav.popTo('Rates');
    },
  });
  const kind = useSelector(form.store, (state) => state.values.kind);
  const kinds = kindOptions([...new Set([...useKinds(), draft.kind])]);
  const debrisTypes = [
    { value: null, label: debrisScope(null, setup.debrisTypes) },
    ...debrisOptions(setup),
  ];
  const contractors = [{ value: null, label: ANY_CONTRACTOR }, ...useContractors(draft.contractor)];

  async function removeRate() {
    const confirmed = await dialogs.confirm({
      title: 'Remove this rate?',
      message: 'Its tickets will have no rate, unless a more general one covers them.',
      confirm: 'Remove',
      danger: true,
    });
    if (!confirmed) return;
    form.reset();
    await api.mutate(RemoveRate, rateKey);
    nav.popTo('Rates');
  }

  return (
    <FormScreen form={form}>
      {version > 0 && (
        <Notice message="A change reprices past tickets too. Approved invoices keep their amounts and list the difference." />
      )}
      <Columns min={200} gap="m">
        <form.AppField
          name="kind"
          listeners={{
            // `upTo` changes unit with the kind (tenths of a mile or inches), so reset the bands.
            onChange: ({ value }) =>
              bandedBy(value) !== bandedBy(kind) &&
              form.setFieldValue('bands', ([first = EMPTY_BAND]) => [{ ...first, upTo: null }]),
          }}
        >
          {(f) => <f.Select label="Kind of work" options={kinds} />}
        </form.AppField>
        <form.AppField name="debrisTypeId">
          {(f) => <f.Select label="Debris type" options={debrisTypes} />}
        </form.AppField>
        <form.AppField name="contractor">
          {(f) => <f.Select label="Contractor" options={contractors} />}
        </form.AppField>
      </Columns>
      {kind === 'stump' && (
        <form.AppField name="perStump">
          {(f) => <f.Choice label="Paid per" options={STUMP_UNITS} />}
        </form.AppField>
      )}
      <BandFields form={form} />
      {version > 0 && <Button kind="danger" label="Remove rate" onPress={removeRate} />}
    </FormScreen>
  );
}

export function NewRateScreen({ params }: ScreenProps<'NewRate'>) {
  const kinds = useKinds();
  const kind = kinds.find((candidate) => candidate === params?.kind) ?? kinds[0] ?? 'load';
  const defaults = { debrisTypeId: null, contractor: null, perStump: false };
  return (
    <RateForm rate={{ id: useFactId(), version: 0, kind, ...defaults, bands: [EMPTY_BAND] }} />
  );
}

export function RateScreen({ params }: ScreenProps<'Rate'>) {
  return (
    <Online query={useRates()}>
      {({ rates }) => {
        const rate = rates.find(({ id }) => id === params.rateId);
        if (rate) return <RateForm key={rate.id} rate={rate} />;
        return (
          <Empty
            title="Rate not found"
            message="It may have been removed. Choose one from Rates."
          />
        );
      }}
    </Online>
  );
}
