import { graphql } from '@debris/client/api/graphql';
import { formatDecimal } from '@debris/core/input/decimal';
import { memberName } from '@debris/core/setup/row-names';
import type { Day } from '@debris/core/time';
import { useQuery } from 'urql';
import { useSetup } from '../../app/use-data';
import { DataTable } from '../../kit/data-table';
import { Online } from '../../kit/online';
import { Text } from '../../kit/text';

const ReadTowerCalls = graphql(`
  query TowerCalls($projectId: UUID!, $day: String!) {
    towerCalls(projectId: $projectId, day: $day) {
      monitorId
      calls
      average
      others
    }
  }
`);

const percent = (value: number) => `${value.toFixed(1)}%`;

export function TowerCalls({ monitorId, day }: { monitorId: string | null; day: Day }) {
  const setup = useSetup();
  const query = useQuery({
    query: ReadTowerCalls,
    variables: { projectId: setup.project.id, day },
  });
  return (
    <Online query={query}>
      {({ towerCalls }) => (
        <>
          <DataTable
            label="Load calls by tower monitor"
            rows={towerCalls}
            keyOf={(row) => row.monitorId}
            selectedKey={monitorId}
            columns={[
              { title: 'Monitor', cell: (row) => memberName(setup, row.monitorId), flex: 1.4 },
              { title: 'Calls', cell: (row) => formatDecimal(row.calls, 0), align: 'right' },
              {
                title: 'Average',
                cell: (row) => percent(row.average),
                align: 'right',
                narrow: 'aside',
              },
              { title: 'Others', cell: (row) => percent(row.others), align: 'right' },
            ]}
          />
          <Text kind="hint">
            The week up to this ticket. “Others” is what the other monitors called on like loads.
          </Text>
        </>
      )}
    </Online>
  );
}
