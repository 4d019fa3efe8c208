import { siteTotals } from '@debris/core/scan/sites';
import type { Site } from '@debris/core/setup/rows';
import { quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { KINDS } from '@debris/core/tickets/work';
import { dayRange } from '@debris/core/time';
import { memo, useDeferredValue } from 'react';
import { useProject, useTickets } from '../app/use-data';
import { useToday } from '../app/use-now';
import { Section } from '../kit/layout';
import { Text } from '../kit/text';
import { Cell, TitleBlock } from '../kit/title-block';

const Totals = memo(function Totals({ site, tickets }: { site: Site; tickets: readonly Ticket[] }) {
  const { timeZone } = useProject();
  const totals = siteTotals(tickets, site.id, dayRange(useToday(), timeZone));
  return (
    <Section title="Today at this site">
      {totals.length === 0 ? (
        <Text color="softInk">No loads yet.</Text>
      ) : (
        <TitleBlock>
          {totals.map((total) => {
            const label = `${KINDS[total.kind].label}, ${total.held ? 'held' : 'counted'}`;
            return (
              <Cell key={label} kind="title" label={label} value={quantityText(total)}>
                <Text kind="hint">{total.loads === 1 ? '1 ticket' : `${total.loads} tickets`}</Text>
              </Cell>
            );
          })}
        </TitleBlock>
      )}
    </Section>
  );
});

/** What the site has received today, from the tickets on this phone. */
export function SiteTotal({ site }: { site: Site }) {
  // Deferred, so that a save navigates away without first summing every ticket again.
  return <Totals site={site} tickets={useDeferredValue(useTickets())} />;
}
