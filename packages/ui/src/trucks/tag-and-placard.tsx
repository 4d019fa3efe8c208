import { useState } from 'react';
import { useClient } from '../app/client-context';
import { useTruck } from '../app/use-data';
import { Button } from '../kit/button';
import { useDialogs } from '../kit/dialogs';
import { Row } from '../kit/layout';
import { Notice } from '../kit/notice';
import type { Tone } from '../kit/theme';
import { useNav } from '../navigation/route';
import { useMissedPrintFailure } from '../printer/use-missed-print-failure';
import { TagWriteStatus } from '../scan/tag-write-status';
import { useTagWrite } from '../scan/use-tag-write';

/** The two things that a truck leaves certification with. */
export function TagAndPlacard({ truckId }: { truckId: string }) {
  const { tags, printing } = useClient();
  const nav = useNav();
  const dialogs = useDialogs();
  const reportMissedFailure = useMissedPrintFailure();
  const write = useTagWrite();
  const hasTag = Boolean(useTruck(truckId)?.tagUid);
  const [outcome, setOutcome] = useState<{ tone: Tone; title: string; message?: string }>();
  const strangerUid = !outcome && write.failure?.uid;

  async function writeTag(how: Parameters<typeof write.start>[0]) {
    setOutcome(undefined);
    if (await write.start(how)) setOutcome({ tone: 'green', title: 'Tag written' });
  }

  async function reuseTag(uid: string) {
    const agreed = await dialogs.confirm({
      title: 'Reuse this tag?',
      message: 'The truck that it names now will no longer be found by it.',
      confirm: 'Overwrite',
      danger: true,
    });
    if (agreed) await writeTag((signal) => tags.reuse(truckId, uid, signal));
  }

  async function printPlacard() {
    setOutcome({ tone: 'blue', title: 'Printing…' });
    const result = await printing.printPlacard(truckId);
    if (result.ok) return setOutcome({ tone: 'green', title: 'Placard printed' });
    if (result.fault !== 'noPrinter') {
      reportMissedFailure(result, 'The placard');
      return setOutcome({ tone: 'red', title: result.message, message: result.advice });
    }
    setOutcome(undefined);
    nav.navigate('PrinterSetup');
  }

  return (
    <>
      {outcome && !write.waiting ? <Notice {...outcome} /> : <TagWriteStatus write={write} />}
      {strangerUid && <Button label="Reuse this tag" onPress={() => reuseTag(strangerUid)} />}
      {!write.waiting && (
        <Row>
          <Button
            grow
            kind={hasTag ? 'outline' : 'main'}
            label="Write NFC tag"
            onPress={() => writeTag((signal) => tags.bind(truckId, signal))}
          />
          <Button
            grow
            kind={hasTag ? 'main' : 'outline'}
            label="Print placard"
            onPress={printPlacard}
          />
        </Row>
      )}
    </>
  );
}
