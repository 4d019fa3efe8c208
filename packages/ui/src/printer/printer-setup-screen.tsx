import type { FoundPrinter } from '@debris/client/ports/printer';
import type { PrintFailure } from '@debris/client/printing/print-faults';
import type { PrintResult } from '@debris/client/printing/printer-queue';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../app/client-context';
import { Button } from '../kit/button';
import { useDialogs } from '../kit/dialogs';
import { DoubleTapGuard } from '../kit/double-tap-guard';
import { Row, Stack } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { Empty, Loading } from '../kit/states';
import { Cell, TitleBlock } from '../kit/title-block';
import { PaperSettings } from './paper-settings';
import { PrinterSearch } from './printer-search';

type Step =
  { is: 'settled'; done?: string } | { is: 'searching' } | { is: 'pairing'; printer: FoundPrinter };

export function PrinterSetupScreen() {
  const { printing, ports } = useClient();
  const { printer, paper, busy } = useStore(printing.store);
  const dialogs = useDialogs();
  const [step, setStep] = useState<Step>({ is: 'settled' });

  const explain = useCallback(
    async ({ fault, message: title, advice: message }: PrintFailure) => {
      setStep({ is: 'settled' });
      // The system keeps all of an app's permissions on one page.
      const { openSettings } = ports.location;
      if (fault !== 'permissionDenied' || !openSettings) {
        await dialogs.tell({ title, message, danger: true });
      } else if (await dialogs.confirm({ title, message, confirm: 'Open settings' })) {
        openSettings();
      }
    },
    [dialogs, ports],
  );

  async function attempt(job: () => Promise<PrintResult>, done?: string) {
    let result = await job();
    if (!result.ok && result.fault === 'wrongLanguage') {
      setStep({ is: 'settled' });
      const agreed = await dialogs.confirm({
        title: result.message,
        message:
          'Tickets need ZPL. Other apps that use this printer may expect its present language.',
        confirm: 'Switch to ZPL',
      });
      if (!agreed) return;
      result = await printing.switchToZpl();
      if (result.ok) result = await job();
    }
    if (result.ok) setStep({ is: 'settled', done });
    else void explain(result);
  }

  function pair(chosen: FoundPrinter) {
    setStep({ is: 'pairing', printer: chosen });
    void attempt(() => printing.pair(chosen), 'Printer paired');
  }

  const search = () => setStep({ is: 'searching' });

  if (step.is === 'pairing') {
    return (
      <Screen>
        <Loading label={`Connecting to ${step.printer.name}…`} />
      </Screen>
    );
  }
  if (step.is === 'searching') {
    return (
      <Screen
        action={
          <DoubleTapGuard>
            <Button label="Stop searching" onPress={() => setStep({ is: 'settled' })} />
          </DoubleTapGuard>
        }
      >
        <PrinterSearch onChoose={pair} onFailure={explain} />
      </Screen>
    );
  }
  return (
    <Screen
      action={
        <Stack gap="s">
          {step.done && !busy && <Notice tone="green" title={step.done} />}
          {printer ? (
            <Button
              kind="main"
              icon={Printer}
              label="Print test label"
              busy={busy}
              onPress={() => attempt(printing.printTest, 'Test label printed')}
            />
          ) : (
            <Button kind="main" icon={Search} label="Find printers" onPress={search} />
          )}
        </Stack>
      }
    >
      {printer ? (
        <Stack>
          <TitleBlock>
            <Cell full kind="title" label="Paired printer" value={printer.name} />
          </TitleBlock>
          <Row>
            <Button grow label="Pair another" disabled={busy} onPress={search} />
            <Button grow label="Forget" disabled={busy} onPress={() => attempt(printing.forget)} />
          </Row>
        </Stack>
      ) : (
        <Empty
          drawing="printer"
          title="No printer paired"
          message="Switch your Zebra on and keep it beside the phone."
        />
      )}
      <PaperSettings
        paper={paper}
        onChange={(changes) => void attempt(() => printing.setPaper(changes))}
      />
    </Screen>
  );
}
