import { codeOf, findingSchema, type Finding } from '@debris/core/findings/finding';
import { FINDINGS } from '@debris/core/findings/table';
import { certificationsUnder, subjectName } from '@debris/core/office/causes';
import type { Ticket } from '@debris/core/tickets/ticket';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect, useState } from 'react';
import { useSetup, useTrucks } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Button } from '../../kit/button';
import { ListDetail } from '../../kit/list-detail';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { Text } from '../../kit/text';
import { useWide } from '../../kit/use-wide';
import { useNav, type ScreenProps } from '../../navigation/route';
import { EvidencePane, useOpenTicket } from '../evidence/evidence-pane';
import { renderPager, useTicketPages } from '../ticket-pages';
import { useAccept } from './use-accept';
import { useQueue, waitingText } from './use-queue';
import { WaitingList } from './waiting-list';

function Settled() {
  const nav = useNav();
  return (
    <Empty drawing="ticket" title="Nothing more waits here">
      <Button label="Back to Review" onPress={() => nav.popTo('Review')} />
    </Empty>
  );
}

function CauseReview({ cause, ticketId }: { cause: Finding; ticketId?: string }) {
  const nav = useNav();
  const wide = useWide();
  const trucks = useTrucks();
  const subject = subjectName(cause, useSetup(), trucks);
  const mayAccept = useCan()('review');
  const accept = useAccept();
  const pages = useTicketPages({ flag: cause });
  const size = useQueue().waiting.find((each) => each.cause === cause);
  const { open, openings } = useOpenTicket();
  // Accepted tickets leave the list at once, before the server has heard.
  const [accepted, setAccepted] = useState<string[]>([]);
  const [ticked, setTicked] = useState<string[]>([]);

  const tickets = pages.tickets.filter(({ id }) => !accepted.includes(id));
  const chosen = tickets.filter(({ id }) => ticked.includes(id));
  const shown = tickets.find(({ id }) => id === ticketId);
  const certifications = certificationsUnder(cause, trucks);
  const waits = tickets.length + certifications.length > 0;
  const summary = [size && waitingText(size), subject].filter(Boolean).join(' · ');

  useEffect(() => nav.setOptions({ title: FINDINGS[codeOf(cause)].title }), [nav, cause]);
  // The choice is pinned, so that a ticket that arrives cannot slip under the Accept button.
  const firstId = tickets[0]?.id;
  useEffect(() => {
    if (wide && !ticketId && firstId) nav.setParams({ ticketId: firstId });
  }, [nav, wide, ticketId, firstId]);

  async function acceptThese(these: Ticket[]) {
    if (!(await accept.some(cause, these))) return;
    setAccepted((ids) => [...ids, ...these.map(({ id }) => id)]);
    if (!shown || !these.includes(shown)) return;
    const onward = [...tickets.slice(tickets.indexOf(shown)), ...tickets];
    nav.setParams({ ticketId: (onward.find((ticket) => !these.includes(ticket)) ?? shown).id });
  }

  const pager = renderPager(pages);
  const bulk = mayAccept && waits && (
    <Button
      kind={wide ? 'outline' : 'main'}
      icon={CheckCheck}
      label={chosen.length > 0 ? `Accept ${chosen.length} selected` : 'Accept all'}
      onPress={async () => {
        if (chosen.length > 0) await acceptThese(chosen);
        else if (await accept.all(cause)) nav.popTo('Review');
      }}
    />
  );
  const list = (
    <Screen
      scroll={false}
      top={
        summary && (
          <Text kind="strong" role="status">
            {summary}
          </Text>
        )
      }
      action={
        (pager || bulk) && (
          <>
            {pager}
            {bulk}
          </>
        )
      }
    >
      <Online query={pages.query}>
        {() =>
          waits ? (
            <WaitingList
              {...{ tickets, certifications, ticked }}
              shownId={wide ? ticketId : undefined}
              onOpen={open}
              onTick={mayAccept ? setTicked : undefined}
            />
          ) : (
            <Settled />
          )
        }
      </Online>
    </Screen>
  );
  const acceptShown = mayAccept && shown && (
    <Button
      grow
      kind="main"
      label="Accept this ticket"
      icon={Check}
      onPress={() => acceptThese([shown])}
    />
  );
  return (
    <ListDetail
      list={list}
      prompt="No ticket is open"
      drawing="ticket"
      detail={
        ticketId && (
          <EvidencePane {...{ ticketId, tickets, openings }} docked={cause} action={acceptShown} />
        )
      }
    />
  );
}

export function CauseScreen({ params }: ScreenProps<'ReviewCause'>) {
  const cause = findingSchema.safeParse(params.cause).data;
  return cause ? <CauseReview key={cause} cause={cause} ticketId={params.ticketId} /> : <Settled />;
}
