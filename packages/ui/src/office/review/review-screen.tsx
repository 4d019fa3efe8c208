import { holds } from '@debris/core/findings/finding';
import type { Waiting } from '@debris/core/office/causes';
import { isUnitWork } from '@debris/core/tickets/work';
import Archive from 'lucide-react-native/icons/archive';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { useProject } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Badge } from '../../kit/badge';
import { counted } from '../../kit/counted';
import { Columns, Ruled, Section, Stack } from '../../kit/layout';
import { ListRow } from '../../kit/list-row';
import { Notice } from '../../kit/notice';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Text } from '../../kit/text';
import { useWide } from '../../kit/use-wide';
import { useNav } from '../../navigation/route';
import { CauseList } from './cause-list';
import { useQueue } from './use-queue';

const CAUSES_AT_A_TIME = 30;

function Causes({ title, hint, waiting }: { title: string; hint: string; waiting: Waiting[] }) {
  const [shown, setShown] = useState(CAUSES_AT_A_TIME);
  return (
    <Section title={title} gap="s">
      <Text kind="hint">{hint}</Text>
      {waiting.length === 0 ? (
        <Notice tone="green" message={`Nothing is ${title.toLowerCase()}.`} />
      ) : (
        <CauseList waiting={waiting.slice(0, shown)}>
          {waiting.length > shown && (
            <ListRow
              title={counted(waiting.length - shown, 'more cause')}
              onPress={() => setShown(shown + CAUSES_AT_A_TIME)}
            />
          )}
        </CauseList>
      )}
    </Section>
  );
}

export function ReviewScreen() {
  const nav = useNav();
  const wide = useWide();
  const can = useCan();
  const hasUnitWork = useProject().work.some(isUnitWork);
  const { query, waiting, setAside } = useQueue();
  const offRecord = (
    <Section title="Not among the tickets" gap="s">
      <Ruled>
        <ListRow
          icon={Archive}
          title="Set aside"
          aside={setAside > 0 && <Badge tone="amber" label={`${setAside} waiting`} />}
          detail="Sent by a phone, and kept but not counted"
          onPress={() => nav.navigate('SetAside')}
        />
        {can('review') && (
          <ListRow
            icon={FilePen}
            title="Enter a ticket from paper"
            detail="When neither phone’s record will come"
            onPress={() => nav.navigate('FromPaper')}
          />
        )}
        {can('review') && hasUnitWork && (
          <ListRow
            icon={FilePen}
            title="Enter a unit ticket from paper"
            detail="A tree, limbs, a stump or white goods"
            onPress={() => nav.navigate('UnitFromPaper')}
          />
        )}
      </Ruled>
    </Section>
  );
  return (
    <Screen width="page">
      <Online query={query}>
        {() => (
          <>
            <Columns min={380} gap="xl">
              <Stack gap="xl">
                <Causes
                  title="Held"
                  hint="Out of every total until settled."
                  waiting={waiting.filter(({ cause }) => holds(cause))}
                />
                {wide && offRecord}
              </Stack>
              <Causes
                title="Flagged"
                hint="Counted, and waiting for a look."
                waiting={waiting.filter(({ cause }) => !holds(cause))}
              />
            </Columns>
            {!wide && offRecord}
          </>
        )}
      </Online>
    </Screen>
  );
}
