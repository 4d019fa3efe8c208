import type { Code } from '@debris/core/codes/code';
import type { Incoming } from '@debris/core/scan/at-tower';
import type { CloseTarget } from '@debris/core/scan/route';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { KINDS } from '@debris/core/tickets/work';
import { dayOf, formatDateTime, formatTime } from '@debris/core/time';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useClient, usePorts } from '../app/client-context';
import { useSetup } from '../app/use-data';
import { useToday } from '../app/use-now';
import { Button } from '../kit/button';
import { useDialogs } from '../kit/dialogs';
import { Stack } from '../kit/layout';
import { PaperScanner } from '../scan/paper-scanner';
import { TruckCard } from './truck-card';

interface Props {
  target: CloseTarget;
  incoming: Incoming;
  weighed: boolean;
  /** The load copy outranks the tag, so it may name another ticket of this truck. */
  onLoadCopy(target: CloseTarget): void;
}

export function IncomingLoad({ target, incoming, weighed, onLoadCopy }: Props) {
  const { truck, load, work } = incoming;
  const { scan } = useClient();
  const { CodeScanner } = usePorts();
  const { project, debrisTypes } = useSetup();
  const today = useToday();
  const dialogs = useDialogs();
  const [scanning, setScanning] = useState(false);

  function read(code: Code) {
    const { truckId } = target;
    if (code.is === 'loadCopy' && code.truck.truckId === truckId) {
      scan.resolve(code);
      return onLoadCopy({ truckId, ticketId: code.ticketId, via: 'loadCopy' });
    }
    void dialogs.tell({
      title: code.is === 'loadCopy' ? 'That copy is of another truck' : 'No load copy was read',
      message: 'Scan the large code on the copy that the driver was given for this load.',
    });
  }

  const { timeZone } = project;
  const format = load && dayOf(load.at, timeZone) === today ? formatTime : formatDateTime;
  const about = load && [
    work !== 'load' && KINDS[work].label,
    debrisTypes.get(load.debrisTypeId ?? '')?.code,
    `loaded ${format(load.at, timeZone)}`,
  ];
  return (
    <Stack gap="s">
      <TruckCard
        withPhoto
        weighed={weighed}
        truck={truck}
        lines={[
          ticketNoOf(project.shortCode, target.ticketId),
          about?.filter(Boolean).join(' · ') ?? 'The driver’s copy has the rest.',
        ]}
      />
      {!load && CodeScanner && (
        <Button label="Scan load copy" icon={ScanQrCode} onPress={() => setScanning(true)} />
      )}
      {scanning && (
        <PaperScanner title="Scan the load copy" onCode={read} onClose={() => setScanning(false)} />
      )}
    </Stack>
  );
}
