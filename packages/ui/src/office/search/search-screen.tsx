import { ticketFilterSchema } from '@debris/core/office/ticket-filter';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../kit/button';
import { SearchField } from '../../kit/input';
import { Row, Stack } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Sheet } from '../../kit/sheet';
import { Empty } from '../../kit/states';
import { colors, size } from '../../kit/theme';
import { useWide } from '../../kit/use-wide';
import { useNav, type ScreenProps } from '../../navigation/route';
import { ExportButton } from '../../reports/export-button';
import { EvidencePane, useOpenTicket } from '../evidence/evidence-pane';
import { renderPager, useTicketPages } from '../ticket-pages';
import { FilterChoices, type FilterParams } from './filter-choices';
import { SearchTotals } from './search-totals';
import { TicketTable } from './ticket-table';

const FILTER_KEYS = Object.keys(ticketFilterSchema.shape) as (keyof FilterParams)[];

/** Below this window width the filter controls need more than two rows, so they move to a sheet. */
const MIN_WIDTH_FOR_INLINE_FILTERS = 1280;

export function SearchScreen({ params = {} }: ScreenProps<'Search'>) {
  const nav = useNav();
  const wide = useWide();
  const hasInlineFilters = useWindowDimensions().width >= MIN_WIDTH_FOR_INLINE_FILTERS;
  const [isFilterSheetOpen, setFilterSheetOpen] = useState(false);
  const activeKeys = FILTER_KEYS.filter((key) => params[key]?.trim());
  const { data: filter, error } = ticketFilterSchema.safeParse(
    Object.fromEntries(activeKeys.map((key) => [key, params[key]])),
  );
  const pages = useTicketPages(filter, params.cursor);
  const { open, openings } = useOpenTicket();
  const { tickets, cursor } = pages;
  useEffect(() => {
    if (cursor !== params.cursor) nav.setParams({ cursor });
  }, [nav, cursor, params.cursor]);
  const ticketId = wide ? params.ticketId : undefined;

  const updateFilter = (changes: FilterParams) =>
    nav.setParams({ ...changes, ticketId: undefined });
  const clearButton = activeKeys.length > 0 && (
    <Button
      kind="quiet"
      label="Clear filters"
      onPress={() => updateFilter(Object.fromEntries(activeKeys.map((key) => [key, undefined])))}
    />
  );
  const choices = (
    <>
      <FilterChoices params={params} onChange={updateFilter} />
      {clearButton}
    </>
  );
  const filterCount = activeKeys.filter((key) => key !== 'number').length;
  const top = (
    <Stack gap="s">
      <Row>
        <View style={hasInlineFilters ? styles.wideNumber : styles.number}>
          <SearchField
            label="Ticket number"
            placeholder={wide ? 'Ticket number, or its last digits' : 'Number'}
            value={params.number ?? ''}
            onChange={(number) => updateFilter({ number: number || undefined })}
          />
        </View>
        {hasInlineFilters ? (
          choices
        ) : (
          <Button
            label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
            icon={ListFilter}
            onPress={() => setFilterSheetOpen(true)}
          />
        )}
        {wide && <ExportButton filter={filter} />}
      </Row>
      {filter && <SearchTotals filter={filter} compact={!wide} />}
    </Stack>
  );

  const emptyState = pages.showNewer ? (
    <Empty drawing="ticket" title="No older tickets match" />
  ) : activeKeys.length > 0 ? (
    <Empty drawing="ticket" title="No tickets match" message="Try fewer filters." />
  ) : (
    <Empty
      drawing="ticket"
      title="No tickets yet"
      message="They appear here as phones send them."
    />
  );
  return (
    <Screen scroll={false} width="full" top={top}>
      <View style={styles.panes}>
        <Stack grow>
          <Screen scroll={false} width="full" action={renderPager(pages)}>
            {error ? (
              <Empty drawing="ticket" title="Check the search" message={error.issues[0]?.message} />
            ) : (
              <Online query={pages.query}>
                {() =>
                  tickets.length > 0 ? (
                    <TicketTable tickets={tickets} shownId={ticketId} onOpen={open} />
                  ) : (
                    emptyState
                  )
                }
              </Online>
            )}
          </Screen>
        </Stack>
        {ticketId ? (
          <View style={styles.detail}>
            <EvidencePane
              {...{ ticketId, tickets, openings }}
              action={<Button grow label="Hide" icon={X} onPress={() => updateFilter({})} />}
            />
          </View>
        ) : null}
      </View>
      {isFilterSheetOpen && (
        <Sheet
          title="Filters"
          onClose={() => setFilterSheetOpen(false)}
          action={
            <Row wrap={false}>
              <ExportButton filter={filter} />
              <Button
                grow
                kind="main"
                label="Show tickets"
                onPress={() => setFilterSheetOpen(false)}
              />
            </Row>
          }
        >
          <Row>{choices}</Row>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, flexBasis: 150 },
  wideNumber: { flexGrow: 4, flexBasis: 330 },
  panes: { flex: 1, flexDirection: 'row' },
  detail: { flex: 1, borderLeftWidth: size.rule, borderColor: colors.rule },
});
