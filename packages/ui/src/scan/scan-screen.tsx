import type { TagFailure } from '@debris/client/tags/tag-faults';
import { refusal } from '@debris/core/scan/halts';
import { isUnitWork } from '@debris/core/tickets/work';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import { useState } from 'react';
import { useClient, usePorts } from '../app/client-context';
import { SyncBanner } from '../app/sync-status';
import { useProject } from '../app/use-data';
import { useGps } from '../app/use-gps';
import { useCan } from '../app/use-session';
import { Button } from '../kit/button';
import { Row, Stack } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { Text } from '../kit/text';
import { useNav } from '../navigation/route';
import { GpsBadge, LocationNotice } from './gps-status';
import { HaltNotice } from './halt-notice';
import { ManualEntry } from './manual-entry';
import { PaperScanner } from './paper-scanner';
import { TagPrompt } from './tag-prompt';
import { TagListener, useNfcState, type TagRead } from './use-nfc';
import { useScanRoute } from './use-scan-route';
import { useTruckPhotoPrefetch } from './use-truck-photo-prefetch';

/** Starts the GPS, so that it has a fix by the time a truck is scanned. */
function Whereabouts({ projectName, brief }: { projectName: string; brief: boolean }) {
  const gps = useGps();
  return (
    <>
      <Row wrap={false}>
        <Stack grow>
          <Text kind="label" numberOfLines={1}>
            {projectName}
          </Text>
        </Stack>
        <GpsBadge gps={gps} />
      </Row>
      {!brief && <LocationNotice gps={gps} />}
    </>
  );
}

/** The prompt itself shows these. */
const UNSAID: TagFailure['fault'][] = ['cancelled', 'off', 'absent'];

const PROJECT_CLOSED = refusal('projectClosed');

export function ScanScreen() {
  useTruckPhotoPrefetch();
  const { tags } = useClient();
  const { CodeScanner } = usePorts();
  const project = useProject();
  const can = useCan();
  const nav = useNav();
  const nfc = useNfcState();
  const { halt, follow, clear } = useScanRoute();
  const [misread, setMisread] = useState<TagFailure | null>(null);
  const [scanning, setScanning] = useState(false);

  const onScan: typeof follow = (code) => {
    setMisread(null);
    return follow(code);
  };
  function onRead(read: TagRead) {
    if (read.ok) onScan(read.code);
    else if (!UNSAID.includes(read.fault)) setMisread(read);
  }
  /** Returns false if `text` matches nothing, so that it stays in the field for correction. */
  function findTypedText(text: string): boolean {
    const route = onScan({ is: 'text', text });
    return route.to !== 'refused' || route.truckId !== undefined;
  }
  const readOnce = () => tags.read().then(onRead);

  const active = project.status === 'active';
  const unitWork = active && can('openTicket') && project.work.some(isUnitWork);
  const wantsPaper =
    halt && ['blocked', 'needPlacard', 'needTicket', 'needTruck'].includes(halt.to);
  return (
    <>
      <TagListener listening={nfc === 'ready' && !tags.showsSheet && !scanning} onRead={onRead} />
      <SyncBanner />
      <Screen
        action={
          <>
            <ManualEntry onFind={findTypedText} />
            <Row>
              {CodeScanner && (
                <Button
                  grow
                  label="Scan paper"
                  icon={ScanQrCode}
                  kind={wantsPaper || nfc === 'off' || nfc === 'absent' ? 'main' : 'outline'}
                  onPress={() => setScanning(true)}
                />
              )}
              {unitWork && !halt && (
                <Button
                  grow
                  label="Unit work"
                  icon={TreeDeciduous}
                  onPress={() => nav.navigate('UnitTicket')}
                />
              )}
              {halt && <Button label="Start over" onPress={clear} />}
            </Row>
          </>
        }
      >
        {active && (can('openTicket') || can('closeTicket')) && (
          <Whereabouts projectName={project.name} brief={halt !== null} />
        )}
        {!active && !halt && (
          <Notice title={PROJECT_CLOSED.message} message={PROJECT_CLOSED.advice} />
        )}
        {misread && <Notice tone="red" title={misread.message} message={misread.advice} />}
        {halt ? (
          <HaltNotice halt={halt} onScan={onScan} />
        ) : (
          <TagPrompt nfc={nfc} onStart={() => void readOnce()} />
        )}
        {halt && nfc === 'ready' && tags.showsSheet && (
          <Button label="Hold phone to tag" onPress={readOnce} />
        )}
      </Screen>
      {scanning && (
        <PaperScanner
          title="Scan a placard or copy"
          onCode={onScan}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
