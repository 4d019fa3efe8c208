import { siteTotals } from '@debris/core/scan/sites';
import type { Site } from '@debris/core/setup/rows';
import { quantityText } from '@debris/core/tickets/ticket';
import { KINDS } from '@debris/core/tickets/work';
import { dayRange } from '@debris/core/time';
import { memo, useDeferredValue, useMemo } from 'react';
import { useProject, useTickets } from '../app/use-data';
import { useToday } from '../app/use-now';
import { Section } from '../kit/layout';
import { Text } from '../kit/text';
import { Cell, TitleBlock } from '../kit/title-block';

/** What the site has taken in today, as far as this phone knows. */
export const SiteTotal = memo(function SiteTotal({ site }: { site: Site }) {
  const { timeZone } = useProject();
  const today = useToday();
  // Deferred, so that a save navigates away without first summing every ticket again.
  const tickets = useDeferredValue(useTickets());
  const totals = useMemo(
    () => siteTotals(tickets, site.id, dayRange(today, timeZone)),
    [tickets, site.id, today, timeZone],
  );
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
