import type { FoundPrinter } from '@debris/client/ports/printer';
import type { PrintFailure } from '@debris/client/printing/print-faults';
import { SECOND } from '@debris/core/time';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useState } from 'react';
import { useClient } from '../app/client-context';
import { Ruled, Section } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Notice } from '../kit/notice';
import { Loading } from '../kit/states';

const ADVISE_AFTER = 8 * SECOND;

interface Props {
  onChoose(printer: FoundPrinter): void;
  onFailure(failure: PrintFailure): void;
}

/** Scans for as long as it is shown. */
export function PrinterSearch({ onChoose, onFailure }: Props) {
  const { printing, ports } = useClient();
  const [found, setFound] = useState<FoundPrinter[]>([]);
  const [slow, setSlow] = useState(false);

  useEffect(() => ports.clock.after(ADVISE_AFTER, () => setSlow(true)), [ports]);
  useEffect(() => {
    const search = new AbortController();
    void printing.discover(setFound, search.signal).then((result) => {
      if (!result.ok && !search.signal.aborted) onFailure(result);
    });
    return () => search.abort();
  }, [printing, onFailure]);

  return (
    <Section title="Nearby devices">
      {found.length > 0 && (
        <Ruled>
          {found.map((printer) => (
            <ListRow
              key={printer.address}
              icon={printer.likely ? Printer : Bluetooth}
              title={printer.name}
              detail={printer.likely ? 'Zebra printer' : 'Bluetooth device'}
              onPress={() => onChoose(printer)}
            />
          ))}
        </Ruled>
      )}
      <Loading label="Searching… A Zebra usually goes by the serial number on its back." />
      {slow && (
        <Notice
          title="Printer not listed?"
          message={
            'Switch it on, and hold its feed button for five seconds. If it still does not show, ' +
            'turn on Bluetooth Low Energy with Zebra’s Printer Setup app. Models with only ' +
            'Classic Bluetooth do not work.'
          }
        />
      )}
    </Section>
  );
}
