import { useClient } from '../app/client-context';
import { useSync } from '../app/sync-status';
import { Button } from '../kit/button';
import { Screen } from '../kit/screen';
import { Failed, Loading } from '../kit/states';

/** Stands in for a project's screens until its set-up has reached this phone. */
export function OpeningProject() {
  const { session, sync } = useClient();
  const { online, running, problem } = useSync();
  const stuck = !running && (!online || problem !== null);
  return (
    <Screen
      action={
        stuck && (
          <Button label="Choose another project" onPress={() => session.selectProject(null)} />
        )
      }
    >
      {stuck ? (
        <Failed
          drawing="signal"
          title="This project is not on this phone yet"
          message={
            online && problem
              ? problem.message
              : 'It needs a connection once. After that it works without signal.'
          }
          onRetry={() => sync.syncNow()}
        />
      ) : (
        <Loading label="Bringing the project to this phone…" />
      )}
    </Screen>
  );
}
