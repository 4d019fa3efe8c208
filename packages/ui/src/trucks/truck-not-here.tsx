import { useClient } from '../app/client-context';
import { useDataStatus } from '../app/use-data';
import { Screen } from '../kit/screen';
import { Failed, Loading } from '../kit/states';

export function TruckNotHere() {
  const { sync } = useClient();
  const { loading } = useDataStatus();
  return (
    <Screen>
      {loading ? (
        <Loading />
      ) : (
        <Failed
          drawing="truck"
          title="This truck is not on this phone"
          message="Its certification has not arrived yet, or it belongs to another project."
          onRetry={() => sync.syncNow()}
        />
      )}
    </Screen>
  );
}
