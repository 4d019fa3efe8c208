import { truckStatus, type Truck } from '@debris/core/trucks/truck';
import Ban from 'lucide-react-native/icons/ban';
import Ruler from 'lucide-react-native/icons/ruler';
import { useClient } from '../app/client-context';
import { useProject, useTrips, useTruck } from '../app/use-data';
import { useNow } from '../app/use-now';
import { useCan } from '../app/use-session';
import { Button } from '../kit/button';
import { useDialogs } from '../kit/dialogs';
import { Row, Ruled, Section } from '../kit/layout';
import { Screen } from '../kit/screen';
import { useNav, type ScreenProps } from '../navigation/route';
import { PdfButton } from '../reports/pdf-button';
import { TicketRow } from '../tickets/ticket-row';
import { Timeline } from '../tickets/timeline';
import { CertificationRecord } from './certification-record';
import { OtherCertifications } from './other-certifications';
import { StatusNotice } from './status-notice';
import { TagAndPlacard } from './tag-and-placard';
import { TruckBadges } from './truck-badges';
import { TruckNotHere } from './truck-not-here';
import { useTicketAction } from './use-ticket-action';

export function TruckDetailScreen({ params }: ScreenProps<'TruckDetail'>) {
  const truck = useTruck(params.truckId);
  return truck ? <TruckDetail truck={truck} /> : <TruckNotHere />;
}

function TruckDetail({ truck }: { truck: Truck }) {
  const { id: truckId, current } = truck;
  const { recorder, newId } = useClient();
  const nav = useNav();
  const dialogs = useDialogs();
  const can = useCan();
  const now = useNow();
  const lastTrip = useTrips(truckId).at(-1);
  const ticketAction = useTicketAction(truckId);
  const certifies = useProject().status === 'active' && can('certify');
  const status = truckStatus(truck, now);
  const hauls = status === 'certified';
  const revokes = can('revoke') && status !== 'revoked';

  async function revoke() {
    const reason = await dialogs.askReason({
      title: `Revoke truck ${current.truckNumber}?`,
      message: 'It cannot be loaded again until it is recertified.',
      confirm: 'Revoke',
      danger: true,
    });
    if (reason !== null) await recorder.record(newId(), { type: 'revoked', truckId, reason });
  }

  const recertify = (
    <Button
      grow={hauls}
      kind={hauls ? 'outline' : 'main'}
      label="Recertify"
      icon={Ruler}
      onPress={() => nav.navigate('CertifyTruck', { truckId })}
    />
  );
  const equip = <TagAndPlacard key={current.certificationId} truckId={truckId} />;
  const certifierAction = hauls ? equip : recertify;
  const monitorAction = ticketAction && <Button kind="main" {...ticketAction} />;

  return (
    <Screen action={certifies ? certifierAction : monitorAction}>
      <StatusNotice truck={truck} />
      <CertificationRecord certification={current} status={<TruckBadges truck={truck} now={now} />}>
        {((certifies && hauls) || revokes || can('readOffice')) && (
          <Row>
            {certifies && ticketAction && <Button grow {...ticketAction} />}
            {certifies && hauls && recertify}
            <PdfButton label="Certificate PDF" report={{ is: 'certificate', truckId }} />
            {revokes && <Button grow kind="danger" label="Revoke" icon={Ban} onPress={revoke} />}
          </Row>
        )}
      </CertificationRecord>
      {lastTrip && (
        <Section title="Latest ticket">
          <Ruled>
            <TicketRow
              ticket={lastTrip}
              onPress={({ id }) => nav.navigate('TicketDetail', { ticketId: id })}
            />
          </Ruled>
        </Section>
      )}
      <OtherCertifications truck={truck} />
      <Timeline id={truckId} />
    </Screen>
  );
}
