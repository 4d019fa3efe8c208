import { graphql } from '@debris/client/api/graphql';
import { formatDateTime } from '@debris/core/time';
import type { ResultOf } from 'gql.tada';
import { useState } from 'react';
import { useQuery } from 'urql';
import { useClient } from '../app/client-context';
import { useProject } from '../app/use-data';
import { Badge } from '../kit/badge';
import { DataTable, type Column } from '../kit/data-table';
import { Stack } from '../kit/layout';
import { Online } from '../kit/online';
import { Screen } from '../kit/screen';
import { Text } from '../kit/text';
import { useAction } from '../kit/use-action';

const ReadLog = graphql(`
  query ChangeLog($projectId: UUID!, $cursor: String) {
    changeLog(projectId: $projectId, cursor: $cursor) {
      older
      entries {
        id
        at
        author
        summary
        notApplied
        values {
          label
          before
          after
        }
      }
    }
  }
`);
type Page = ResultOf<typeof ReadLog>['changeLog'];
type Entry = Page['entries'][number];

function Change({ summary, values, notApplied }: Entry) {
  return (
    <Stack gap="xs" grow>
      <Text kind="strong">{summary}</Text>
      {values.map(({ label, before, after }) => (
        <Text key={label} color="softInk">
          {`${label}: `}
          <Text>{after}</Text>
          {before !== null && ` (was ${before})`}
        </Text>
      ))}
      {notApplied !== null && <Badge label={`Not applied. ${notApplied}`} tone="amber" />}
    </Stack>
  );
}

function Log({ first }: { first: Page }) {
  const { api } = useClient();
  const { id: projectId, timeZone } = useProject();
  const [{ entries, older }, setRead] = useState(first);
  const readOlder = useAction(async () => {
    if (!older) return;
    const { changeLog } = await api.query(ReadLog, { projectId, cursor: older });
    setRead({ entries: [...entries, ...changeLog.entries], older: changeLog.older });
  });
  const columns: Column<Entry>[] = [
    { title: 'Change', cell: (entry) => <Change {...entry} />, flex: 4 },
    { title: 'By', cell: ({ author }) => author, flex: 1.5 },
    { title: 'When', cell: ({ at }) => formatDateTime(at, timeZone), flex: 1.5 },
  ];
  return (
    <DataTable
      scroll
      label="Change log"
      columns={columns}
      rows={entries}
      keyOf={({ id }) => id}
      onEndReached={readOlder.run}
    />
  );
}

export function ChangeLogScreen() {
  const query = useQuery({ query: ReadLog, variables: { projectId: useProject().id } });
  return (
    <Screen scroll={false} width="full">
      <Online query={query}>
        {({ changeLog }) => <Log key={changeLog.entries[0]?.id} first={changeLog} />}
      </Online>
    </Screen>
  );
}
