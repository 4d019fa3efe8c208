import { memberName } from '@debris/core/setup/row-names';
import { deviceCodeOf } from '@debris/core/tickets/ticket-id';
import Archive from 'lucide-react-native/icons/archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { ago } from '../../app/sync-words';
import { useSetup } from '../../app/use-data';
import { useNow } from '../../app/use-now';
import { Badge } from '../../kit/badge';
import { counted } from '../../kit/counted';
import { Ruled, Section } from '../../kit/layout';
import { ListRow } from '../../kit/list-row';
import { Notice } from '../../kit/notice';
import { Online } from '../../kit/online';
import { useNav } from '../../navigation/route';
import { CauseList } from '../review/cause-list';
import { useQueue } from '../review/use-queue';
import type { Overview } from './read-overview';

const FIRST_SHOWN = 3;

export function WaitingForReview() {
  const nav = useNav();
  const { query, waiting, setAside } = useQueue();
  const others = waiting.length - FIRST_SHOWN;
  return (
    <Section title="Waiting for review">
      <Online query={query}>
        {() =>
          waiting.length + setAside === 0 ? (
            <Notice tone="green" message="Nothing waits for review." />
          ) : (
            <CauseList waiting={waiting.slice(0, FIRST_SHOWN)}>
              {setAside > 0 && (
                <ListRow
                  icon={Archive}
                  title={`${counted(setAside, 'item')} set aside`}
                  onPress={() => nav.navigate('SetAside')}
                />
              )}
              {others > 0 && (
                <ListRow
                  title={counted(others, 'more cause')}
                  onPress={() => nav.navigate('Review')}
                />
              )}
            </CauseList>
          )
        }
      </Online>
    </Section>
  );
}

export function QuietPhones({ phones }: { phones: Overview['quietPhones'] }) {
  const setup = useSetup();
  const now = useNow();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Section title="Quiet phones">
      {phones.length === 0 ? (
        <Notice tone="green" message="No phone has gone quiet." />
      ) : (
        <Ruled>
          {phones.slice(0, shown).map(({ deviceId, memberId, syncedAt, unsent }) => (
            <ListRow
              key={deviceId}
              icon={Smartphone}
              title={memberName(setup, memberId)}
              aside={unsent > 0 && <Badge tone="amber" label={`${unsent} unsent`} />}
              detail={`Phone ${deviceCodeOf(deviceId)} · last heard ${ago(syncedAt, now)}`}
            />
          ))}
          {phones.length > shown && (
            <ListRow
              title={counted(phones.length - shown, 'more phone')}
              onPress={() => setShown(shown * 5)}
            />
          )}
        </Ruled>
      )}
    </Section>
  );
}
