import { graphql } from '@debris/client/api/graphql';
import { formatDateTime } from '@debris/core/time';
import type { ResultOf } from 'gql.tada';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Badge } from '../../kit/badge';
import { Button } from '../../kit/button';
import { useDialogs } from '../../kit/dialogs';
import { Row, Stack } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { Text } from '../../kit/text';
import { Cell, TitleBlock } from '../../kit/title-block';
import { useLiveQuery } from '../use-live-query';

const ListSetAside = graphql(`
  query SetAside($projectId: UUID!) {
    setAside(projectId: $projectId) {
      digest
      title
      details
      isReadable
      reason
      sent
      sentBy
      deviceCode
      receivedAt
      dealtWithAt
      dealtWithBy
      note
    }
  }
`);
const MarkDealtWith = graphql(`
  mutation MarkDealtWith($projectId: UUID!, $digest: String!, $note: String!) {
    markDealtWith(projectId: $projectId, digest: $digest, note: $note)
  }
`);

const UNREADABLE_REASON =
  'The server could not read it. It may be damaged, or come from a newer version of the app.';

interface Props {
  item: ResultOf<typeof ListSetAside>['setAside'][number];
  onChange(): void;
}

function Item({ item, onChange }: Props) {
  const { api } = useClient();
  const { id: projectId, timeZone } = useProject();
  const dialogs = useDialogs();
  const can = useCan();
  const [showsData, setShowsData] = useState(false);
  const formatInstant = (at: number) => formatDateTime(at, timeZone);
  const isPending = item.dealtWithAt === null;

  async function markDealtWith() {
    const note = await dialogs.askReason({
      title: 'Mark as dealt with?',
      message: 'The item stays on record, and still does not count. Say what was done about it.',
      confirm: 'Mark dealt with',
    });
    if (!note) return;
    await api.mutate(MarkDealtWith, { projectId, digest: item.digest, note });
    onChange();
  }

  return (
    <Stack gap="s">
      <TitleBlock>
        <Cell full label="Item" value={item.title}>
          {item.details.map((detail, line) => (
            <Text key={line}>{detail}</Text>
          ))}
        </Cell>
        <Cell
          full
          kind="body"
          label="Why it does not count"
          value={item.isReadable ? item.reason : UNREADABLE_REASON}
        />
        <Cell half label="Sent by" value={`${item.sentBy}, phone ${item.deviceCode}`}>
          <Text kind="hint">{formatInstant(item.receivedAt)}</Text>
        </Cell>
        <Cell half label="Status">
          <Badge
            label={isPending ? 'Waiting' : 'Dealt with'}
            tone={isPending ? 'amber' : 'green'}
          />
          {item.dealtWithAt !== null && (
            <Text kind="hint">
              {item.dealtWithBy}, {formatInstant(item.dealtWithAt)}: {item.note}
            </Text>
          )}
        </Cell>
        {showsData && !item.isReadable && (
          <Cell full kind="hint" label="Error" value={item.reason} />
        )}
        {showsData && <Cell full kind="hint" label="As sent" value={item.sent} />}
      </TitleBlock>
      <Row>
        {isPending && can('review') && (
          <Button label="Mark dealt with" icon={Check} onPress={markDealtWith} />
        )}
        <Button
          kind="quiet"
          label={showsData ? 'Hide the data' : 'Show the data'}
          onPress={() => setShowsData(!showsData)}
        />
      </Row>
    </Stack>
  );
}

export function SetAsideScreen() {
  const { sync } = useClient();
  const query = useLiveQuery({ query: ListSetAside, variables: { projectId: useProject().id } });
  return (
    <Screen>
      <Online query={query}>
        {({ setAside }) =>
          setAside.length === 0 ? (
            <Empty
              title="Nothing has been set aside"
              message="The server took all that was sent."
            />
          ) : (
            <>
              <Text color="softInk">
                If one of these stands for a real load, enter that load from its paper copy.
              </Text>
              {setAside.map((item) => (
                // A sync refreshes this list, and the counts on the screens behind it.
                <Item key={item.digest} item={item} onChange={sync.syncNow} />
              ))}
            </>
          )
        }
      </Online>
    </Screen>
  );
}
