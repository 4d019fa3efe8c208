import { debrisName, siteName } from '@debris/core/facts/timeline';
import { ALL_KINDS, KINDS, type Kind } from '@debris/core/tickets/work';
import { useProject, useSetup } from '../../app/use-data';
import { FilterChips } from '../../kit/choice';
import { counted } from '../../kit/counted';
import { Columns, Section, Stack } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Select } from '../../kit/select';
import { Text } from '../../kit/text';
import { Cell, TitleBlock } from '../../kit/title-block';
import { useWide } from '../../kit/use-wide';
import { useNav, type ScreenProps } from '../../navigation/route';
import { Quantity } from '../../tickets/quantity';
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
  const choice = {
    label: 'Kind of work',
    options: kindOptions(kinds),
    value: kind,
    onChange: (next: Kind) => nav.setParams({ kind: next }),
  };
  const figure = (label: string, quantity: number, tickets: number) => (
    <Cell half full={!wide} label={label}>
      <Quantity kind={kind} quantity={quantity} />
      <Text kind="hint">{counted(tickets, `${KINDS[kind].label.toLowerCase()} ticket`)}</Text>
    </Cell>
  );
  return (
    <Stack gap="s">
      {kinds.length > 1 && (wide ? <FilterChips {...choice} /> : <Select compact {...choice} />)}
      <TitleBlock>
        {figure('Today', total.quantityToday, total.ticketsToday)}
        {figure('To date', total.quantity, total.tickets)}
      </TitleBlock>
      <Text kind="hint">Open, held and void tickets are in no total.</Text>
    </Stack>
  );
}

function Totals({ overview, kinds, kind }: Props) {
  const nav = useNav();
  const setup = useSetup();
  const table = (
    by: string,
    part: 'siteId' | 'contractor' | 'debrisTypeId',
    all: Share[],
    nameOf: (key: string) => string,
  ) => (
    <ShareTable
      by={by}
      shares={all.filter((share) => share.kind === kind).sort((a, b) => b.quantity - a.quantity)}
      nameOf={({ key }) => (key ? nameOf(key) : 'None')}
      onPress={({ key }) => nav.navigate('Search', { kind, [part]: key ?? undefined })}
    />
  );
  return (
    <>
      <Columns min={480}>
        {table('Disposal site', 'siteId', overview.sites, (id) => siteName(setup, id))}
        {table('Contractor', 'contractor', overview.contractors, String)}
      </Columns>
      <Columns min={480}>
        {table('Debris type', 'debrisTypeId', overview.debrisTypes, (id) => debrisName(setup, id))}
        {kinds.length > 1 && (
          <ShareTable
            by="Kind of work"
            shares={kinds.map((each) => totalOf(each, overview.debrisTypes))}
            nameOf={(share) => KINDS[share.kind].label}
            onPress={(share) => nav.navigate('Search', { kind: share.kind })}
          />
        )}
      </Columns>
    </>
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
