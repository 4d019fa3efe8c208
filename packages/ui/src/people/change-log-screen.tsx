import { graphql } from '@debris/client/api/graphql';
import { formatDateTime } from '@debris/core/time';
import type { ResultOf } from 'gql.tada';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from 'urql';
import { useClient } from '../app/client-context';
import { useProject } from '../app/use-data';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { DataTable, type Column } from '../kit/data-table';
import { Online } from '../kit/online';
import { Screen } from '../kit/screen';
import { Text } from '../kit/text';
import { space } from '../kit/theme';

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
    <View style={styles.change}>
      <Text kind="strong">{summary}</Text>
      {values.map(({ label, before, after }) => (
        <Text key={label} color="softInk">
          {`${label}: `}
          <Text>{after}</Text>
          {before !== null && ` (was ${before})`}
        </Text>
      ))}
      {notApplied !== null && <Badge label={`Not applied. ${notApplied}`} tone="amber" />}
    </View>
  );
}

function Log({ first }: { first: Page }) {
  const { api } = useClient();
  const { id: projectId, timeZone } = useProject();
  const [{ entries, older }, setRead] = useState(first);
  async function readOlder() {
    const { changeLog } = await api.query(ReadLog, { projectId, cursor: older });
    setRead({ entries: [...entries, ...changeLog.entries], older: changeLog.older });
  }
  const columns: Column<Entry>[] = [
    {
      title: 'When',
      cell: ({ at }) => <Text kind="hint">{formatDateTime(at, timeZone)}</Text>,
      flex: 1.5,
    },
    {
      title: 'By',
      cell: ({ author }) => <Text kind="hint">{author}</Text>,
      flex: 1.2,
      narrow: 'aside',
    },
    { title: 'Change', cell: (entry) => <Change {...entry} />, flex: 4.8, narrow: 'plain' },
  ];
  return (
    <>
      <DataTable label="Change log" columns={columns} rows={entries} keyOf={({ id }) => id} />
      {older !== null && <Button label="Show older changes" onPress={readOlder} />}
    </>
  );
}

export function ChangeLogScreen() {
  const query = useQuery({ query: ReadLog, variables: { projectId: useProject().id } });
  return (
    <Screen width="page">
      <Online query={query}>
        {({ changeLog }) => <Log key={changeLog.entries[0]?.id} first={changeLog} />}
      </Online>
    </Screen>
  );
}

const styles = StyleSheet.create({ change: { flexShrink: 1, gap: space.xs } });
