import { useRef, useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { Button } from '../../kit/button';
import { useLeaveGuard } from '../../kit/form/use-leave-guard';
import { sitesInUse } from '../sites/describe-site';
import { useGoBack } from '../use-go-back';
import { BoundaryEditor } from './boundary-editor';
import { useDraftHistory } from './use-draft-history';

export function BoundaryScreen() {
  const client = useClient();
  const setup = useSetup();
  const goBack = useGoBack('Manage');
  const history = useDraftHistory(client.data.boundary());
  const [baseVersion] = useState(client.data.boundaryVersion);
  const saved = useRef(false);
  useLeaveGuard(history.changed, () => saved.current);
  const geometry = history.draft.boundary;

  async function save() {
    if (!geometry) return;
    await client.edits.save('boundary', setup.project.id, { geometry }, baseVersion);
    saved.current = true;
    goBack();
  }

  return (
    <BoundaryEditor
      history={history}
      projectId={setup.project.id}
      sites={sitesInUse(setup)}
      action={
        <Button
          kind="main"
          label="Save boundary"
          disabled={!history.changed || !geometry}
          onPress={save}
        />
      }
    />
  );
}
