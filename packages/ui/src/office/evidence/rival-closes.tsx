import type { Fact } from '@debris/core/facts/fact';
import { happenedAt } from '@debris/core/facts/history';
import { PHOTO_LABELS, photosOf } from '@debris/core/facts/photos';
import { memberName, siteName } from '@debris/core/setup/row-names';
import { halvesOf, monitorOf, type Closed } from '@debris/core/tickets/halves';
import type { Ticket } from '@debris/core/tickets/ticket';
import { measureText } from '@debris/core/tickets/value-text';
import { formatDateTime } from '@debris/core/time';
import { useClient } from '../../app/client-context';
import { Photos } from '../../app/photos/photo';
import { useSetup, useTruck } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Badge } from '../../kit/badge';
import { Button } from '../../kit/button';
import { Columns, Panel, Row, Section, Stack } from '../../kit/layout';
import { Text } from '../../kit/text';
import { useNav } from '../../navigation/route';

function Rival({ ticket, close, settled }: { ticket: Ticket; close: Closed; settled: boolean }) {
  const { recorder, newId } = useClient();
  const setup = useSetup();
  const nav = useNav();
  const can = useCan();
  const truck = useTruck(close.truckId)?.current;
  const counts = close.id === ticket.closeId;
  const target = { ticketId: ticket.id, closeId: close.id };
  const photos = photosOf(close).map(({ id, of }) => ({ id, label: PHOTO_LABELS[of] }));
  return (
    <Panel gap="s">
      <Row spread>
        <Text kind="title">{measureText(close.measure, 'load')}</Text>
        <Badge label={counts ? 'Counts' : 'Not counted'} tone={counts ? 'green' : 'neutral'} />
      </Row>
      <Stack gap="xs">
        <Text>
          {memberName(setup, monitorOf(close))} at {siteName(setup, close.siteId)}
        </Text>
        <Text kind="hint">
          {formatDateTime(happenedAt(close), setup.project.timeZone)}
          {truck && ` · Truck ${truck.truckNumber}`}
        </Text>
      </Stack>
      {photos.length > 0 && <Photos photos={photos} />}
      {can('review') && ticket.status !== 'void' && (
        <>
          <Button
            label={counts ? 'Keep this close' : 'Count this close'}
            disabled={counts && settled}
            onPress={() => recorder.record(newId(), { type: 'closeChosen', ...target })}
          />
          <Button
            kind="quiet"
            label="Move to another ticket"
            onPress={() => nav.navigate('MoveClose', target)}
          />
        </>
      )}
    </Panel>
  );
}

/** The closes of a ticket that has more than one, side by side. */
export function RivalCloses({ ticket, facts }: { ticket: Ticket; facts: readonly Fact[] }) {
  const { closed, otherCloses, chosenByAdmin } = halvesOf(facts);
  if (!closed || otherCloses.length === 0) return null;
  const closes = [closed, ...otherCloses].sort((a, b) => happenedAt(a) - happenedAt(b));
  return (
    <Section title="Closes">
      <Columns min={240} gap="s">
        {closes.map((close) => (
          <Rival key={close.id} ticket={ticket} close={close} settled={chosenByAdmin} />
        ))}
      </Columns>
    </Section>
  );
}
