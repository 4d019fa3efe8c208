import { debrisName, siteName } from '@debris/core/setup/row-names';
import { formatAmount, UNITS } from '@debris/core/tickets/units';
import { ALL_KINDS, isUnitWork, KINDS, type Kind } from '@debris/core/tickets/work';
import { useProject, useSetup, useTickets } from '../../app/use-data';
import { FilterChips } from '../../kit/choice';
import { counted } from '../../kit/counted';
import { Columns, Section, Stack } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Select } from '../../kit/select';
import { Text } from '../../kit/text';
import { Cell, Figure, TitleBlock } from '../../kit/title-block';
import { useWide } from '../../kit/use-wide';
import { useNav, type ScreenProps } from '../../navigation/route';
import { kindOptions } from '../options';
import { useLiveQuery } from '../use-live-query';
import { QuietPhones, WaitingForReview } from './attention';
import { DayChart } from './day-chart';
import { ReadOverview, totalOf, type Overview, type Share } from './read-overview';
import { ShareTable } from './share-table';
import { SiteBalances } from './site-balances';
import { TodayMap } from './today-map';

interface Props {
  overview: Overview;
  /** Those that have payable tickets. */
  kinds: Kind[];
  kind: Kind;
}

function Headline({ overview, kinds, kind }: Props) {
  const nav = useNav();
  const wide = useWide();
  const total = totalOf(kind, overview.debrisTypes);
  const { unit } = KINDS[kind];
  const openTickets = useTickets().filter(({ status }) => status === 'open');
  const kindSelectorProps = {
    label: 'Kind of work',
    options: kindOptions(kinds),
    value: kind,
    onChange: (next: Kind) => nav.setParams({ kind: next }),
  };
  const renderTotal = (label: string, quantity: number, tickets: number) => (
    <Cell full={!wide} label={label}>
      <Figure
        value={formatAmount(quantity, unit)}
        unit={UNITS[unit][quantity === 100 ? 'one' : 'many']}
      />
      <Text kind="hint">{counted(tickets, `${KINDS[kind].label.toLowerCase()} ticket`)}</Text>
    </Cell>
  );
  return (
    <Stack gap="s">
      {kinds.length > 1 &&
        (wide ? <FilterChips {...kindSelectorProps} /> : <Select compact {...kindSelectorProps} />)}
      <TitleBlock>
        {renderTotal('Today', total.quantityToday, total.ticketsToday)}
        {renderTotal('To date', total.quantity, total.tickets)}
        {wide && (
          <Cell label="On the road">
            <Figure value={openTickets.length} />
            <Text kind="hint">Loaded and not yet closed</Text>
          </Cell>
        )}
      </TitleBlock>
      <Text kind="hint">Open, held and void tickets are in no total.</Text>
    </Stack>
  );
}

function Totals({ overview, kinds, kind }: Props) {
  const nav = useNav();
  const setup = useSetup();
  const renderTable = (
    by: string,
    filterKey: 'siteId' | 'contractor' | 'debrisTypeId',
    shares: Share[],
    getName: (key: string) => string,
  ) => (
    <ShareTable
      by={by}
      shares={shares.filter((share) => share.kind === kind).sort((a, b) => b.quantity - a.quantity)}
      getName={({ key }) => (key ? getName(key) : 'None')}
      onPress={({ key }) => nav.navigate('Search', { kind, [filterKey]: key ?? undefined })}
    />
  );
  const contractorTable = renderTable('Contractor', 'contractor', overview.contractors, String);
  return (
    <Columns min={480}>
      <Stack gap="l">
        {!isUnitWork(KINDS[kind].work) &&
          renderTable('Disposal site', 'siteId', overview.sites, (id) => siteName(setup, id))}
        {renderTable('Debris type', 'debrisTypeId', overview.debrisTypes, (id) =>
          debrisName(setup, id),
        )}
        {kinds.length > 1 && contractorTable}
      </Stack>
      {kinds.length === 1 && contractorTable}
      {kinds.length > 1 && (
        <ShareTable
          by="Kind of work"
          shares={kinds.map((each) => totalOf(each, overview.debrisTypes))}
          getName={(share) => KINDS[share.kind].label}
          onPress={(share) => nav.navigate('Search', { kind: share.kind })}
        />
      )}
    </Columns>
  );
}

export function OverviewScreen({ params }: ScreenProps<'Overview'>) {
  const query = useLiveQuery({ query: ReadOverview, variables: { projectId: useProject().id } });
  return (
    <Screen width="page">
      <Online query={query}>
        {({ overview }) => {
          const kinds = ALL_KINDS.filter((each) => overview.sites.some((s) => s.kind === each));
          const kind = kinds.find((each) => each === params?.kind) ?? kinds[0] ?? 'load';
          const shown = { overview, kinds, kind };
          return (
            <>
              <Headline {...shown} />
              {kinds.length > 0 && (
                <Section title="By day and debris type">
                  <DayChart overview={overview} kind={kind} />
                </Section>
              )}
              <Columns min={380}>
                <Stack gap="l">
                  <WaitingForReview />
                  <QuietPhones phones={overview.quietPhones} />
                </Stack>
                <TodayMap today={overview.today} />
              </Columns>
              {kinds.length > 0 && <Totals {...shown} />}
              {overview.balances.length > 0 && <SiteBalances balances={overview.balances} />}
            </>
          );
        }}
      </Online>
    </Screen>
  );
}
