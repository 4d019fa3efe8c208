import type { Halt, RouteTo, Scanned } from '@debris/core/scan/route';
import { MINUTE, SECOND } from '@debris/core/time';
import Nfc from 'lucide-react-native/icons/nfc';
import { useClient } from '../app/client-context';
import { useTicket, useTruck } from '../app/use-data';
import { useNow } from '../app/use-now';
import { Button } from '../kit/button';
import { Ruled, Stack } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Notice } from '../kit/notice';
import { Text } from '../kit/text';
import type { Tone } from '../kit/theme';
import { useNav } from '../navigation/route';
import { TagWriteStatus } from './tag-write-status';
import { useTagWrite } from './use-tag-write';

interface Props<T extends Halt = Halt> {
  halt: T;
  onScan(code: Scanned): void;
}

function PastTheBlock({ halt }: { halt: RouteTo<'blocked'> }) {
  const { truckId, ticketId, backEmptyFrom, close } = halt;
  const nav = useNav();
  const ticket = useTicket(ticketId);
  const now = Math.max(useNow(5 * SECOND), useClient().now());
  const minutes = backEmptyFrom === null ? null : Math.ceil((backEmptyFrom - now) / MINUTE);
  return (
    <>
      {close && <Button label="Close ticket" onPress={() => nav.navigate('CloseTicket', close)} />}
      {ticket && (
        <Button label="View ticket" onPress={() => nav.navigate('TicketDetail', { ticketId })} />
      )}
      {minutes !== null && minutes <= 0 && (
        <Button
          label="Truck is back empty"
          onPress={() => nav.navigate('NewTicket', { truckId, passing: ticketId })}
        />
      )}
      {minutes !== null && minutes > 0 && (
        <Text kind="hint" align="center">
          With no final copy, you can pass over this ticket in {minutes} min.
        </Text>
      )}
    </>
  );
}

function Repair({ halt: { truckId, ticketId }, onScan }: Props<RouteTo<'repairTag'>>) {
  const { tags } = useClient();
  const write = useTagWrite();
  const goOn = () => onScan({ is: 'truck', truckId });
  async function repair() {
    if (await write.start((signal) => tags.repair(truckId, ticketId, signal))) goOn();
  }
  return (
    <>
      <TagWriteStatus write={write} />
      {!write.waiting && (
        <>
          <Button label="Repair tag" icon={Nfc} onPress={repair} />
          <Button label="Continue without it" kind="quiet" onPress={goOn} />
        </>
      )}
    </>
  );
}

function ViewTruck({ truckId }: { truckId: string }) {
  const nav = useNav();
  if (!useTruck(truckId)) return null;
  return <Button label="View truck" onPress={() => nav.navigate('TruckDetail', { truckId })} />;
}

const TONES: Record<Halt['to'], Tone> = {
  blocked: 'red',
  refused: 'red',
  repairTag: 'amber',
  unknownTag: 'blue',
  needPlacard: 'blue',
  needTicket: 'blue',
  needTruck: 'blue',
  choose: 'blue',
};

/** Why a scan went no further, with each way forward. */
export function HaltNotice({ halt, onScan }: Props) {
  const nav = useNav();
  return (
    <Stack gap="s">
      <Notice tone={TONES[halt.to]} title={halt.message} message={halt.advice} />
      {'choices' in halt && halt.choices.length > 0 && (
        <Ruled>
          {halt.choices.map(({ pick, ...words }) => (
            <ListRow key={JSON.stringify(pick)} {...words} large onPress={() => onScan(pick)} />
          ))}
        </Ruled>
      )}
      {'canCertify' in halt && halt.canCertify && (
        <Button label="Certify new truck" onPress={() => nav.navigate('CertifyTruck')} />
      )}
      {halt.to === 'blocked' && <PastTheBlock halt={halt} />}
      {halt.to === 'repairTag' && <Repair halt={halt} onScan={onScan} />}
      {halt.to === 'refused' && halt.truckId ? <ViewTruck truckId={halt.truckId} /> : null}
    </Stack>
  );
}
