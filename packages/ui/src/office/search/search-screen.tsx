import { ticketFilterSchema } from '@debris/core/office/ticket-filter';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { EvidencePane, useOpenTicket } from '../evidence/evidence-pane';
import { pagerFor, useTicketPages } from '../ticket-pages';
import { FilterChoices, type FilterParams } from './filter-choices';
import { TicketTable } from './ticket-table';

const PARTS = Object.keys(ticketFilterSchema.shape) as (keyof FilterParams)[];

export function SearchScreen({ params = {} }: ScreenProps<'Search'>) {
  const nav = useNav();
  const wide = useWide();
  const [choosing, setChoosing] = useState(false);
  const given = PARTS.filter((part) => params[part]?.trim());
  const { data: filter, error } = ticketFilterSchema.safeParse(
    Object.fromEntries(given.map((part) => [part, params[part]])),
  );
  const pages = useTicketPages(filter);
  const { open, openings } = useOpenTicket();
  const { tickets } = pages;
  const ticketId = wide ? params.ticketId : undefined;

  const change = (changes: FilterParams) => nav.setParams({ ...changes, ticketId: undefined });
  const clear = given.length > 0 && (
    <Button
      kind="quiet"
      label="Clear filters"
      onPress={() => change(Object.fromEntries(given.map((part) => [part, undefined])))}
    />
  );
  const choices = (
    <>
      <FilterChoices params={params} onChange={change} />
      {clear}
    </>
  );
  const chosen = given.filter((part) => part !== 'number').length;
  const top = (
    <Row>
      <View style={wide ? styles.wideNumber : styles.number}>
        <SearchField
          label="Ticket number"
          placeholder={wide ? 'Ticket number, or its last digits' : 'Number'}
          value={params.number ?? ''}
          onChange={(number) => change({ number: number || undefined })}
        />
      </View>
      {wide ? (
        choices
      ) : (
        <Button
          label={chosen > 0 ? `Filters · ${chosen}` : 'Filters'}
          icon={ListFilter}
          onPress={() => setChoosing(true)}
        />
      )}
    </Row>
  );

  const none = pages.newer ? (
    <Empty drawing="ticket" title="No older tickets match" />
  ) : given.length > 0 ? (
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
          <Screen scroll={false} width="full" action={pagerFor(pages)}>
            {error ? (
              <Empty drawing="ticket" title="Check the search" message={error.issues[0]?.message} />
            ) : (
              <Online query={pages.query}>
                {() =>
                  tickets.length > 0 ? (
                    <TicketTable tickets={tickets} shownId={ticketId} onOpen={open} />
                  ) : (
                    none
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
              action={<Button grow label="Hide ticket" icon={X} onPress={() => change({})} />}
            />
          </View>
        ) : null}
      </View>
      {choosing && (
        <Sheet
          title="Filters"
          onClose={() => setChoosing(false)}
          action={<Button kind="main" label="Show tickets" onPress={() => setChoosing(false)} />}
        >
          <Row>{choices}</Row>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, flexBasis: 150 },
  wideNumber: { flexGrow: 4, flexBasis: 440 },
  panes: { flex: 1, flexDirection: 'row' },
  detail: { flex: 1, borderLeftWidth: size.rule, borderColor: colors.rule },
});
