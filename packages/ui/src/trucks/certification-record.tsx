import { memberName } from '@debris/core/setup/row-names';
import { formatDate } from '@debris/core/time';
import { reductionsOf } from '@debris/core/trucks/reductions';
import { BODY_TYPES } from '@debris/core/trucks/summary';
import type { Certification } from '@debris/core/trucks/truck';
import { repeatWarnings } from '@debris/core/trucks/warnings';
import Check from 'lucide-react-native/icons/check';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactNode } from 'react';
import { useClient } from '../app/client-context';
import { Findings } from '../app/findings';
import { Photos } from '../app/photos/photo';
import { useSetup, useTrucks } from '../app/use-data';
import { useCan } from '../app/use-session';
import { Button } from '../kit/button';
import { useDialogs } from '../kit/dialogs';
import { Section } from '../kit/layout';
import { Text } from '../kit/text';
import { Cell, Figure, TitleBlock } from '../kit/title-block';
import { useWide } from '../kit/use-wide';
import { useNav } from '../navigation/route';
import { Arithmetic } from './measuring/arithmetic';
import { fullLoadText } from './measuring/live-capacity';

interface Props {
  certification: Certification;
  /** Badges for the Status cell. */
  status: ReactNode;
  /** Actions, shown under the title block. */
  children?: ReactNode;
}

/** One certification whole: what was found, recorded, photographed and computed. */
export function CertificationRecord({ certification, status, children }: Props) {
  const { truckId, certificationId, truckNumber, findings, photoIds } = certification;
  const { recorder, newId } = useClient();
  const setup = useSetup();
  const nav = useNav();
  const can = useCan();
  const dialogs = useDialogs();
  const wide = useWide();
  const formatProjectDate = (at: number) => formatDate(at, setup.project.timeZone);
  const reductions = reductionsOf(certification).map((r) => `${r.label} (${r.percent}%)`);
  // Two offline certifiers can record the same truck, and then neither form shows a warning.
  const duplicateWarnings = repeatWarnings(certification, useTrucks());

  async function acceptFindings(): Promise<void> {
    const note = certification.held
      ? await dialogs.askReason({
          title: 'Accept this certification?',
          message:
            'Its closed tickets will count in every total, unless something else holds them.',
          confirm: 'Accept',
        })
      : '';
    if (note === null) return;
    await recorder.record(newId(), {
      type: 'certificationReviewed',
      truckId,
      certificationId,
      accepted: findings,
      note,
    });
  }

  return (
    <>
      <Findings findings={findings} />
      {findings.length > 0 && can('review') && (
        <Button label="Accept this certification" icon={Check} onPress={acceptFindings} />
      )}
      <TitleBlock>
        <Cell
          half
          label="Truck number"
          value={truckNumber}
          kind={truckNumber.length > 4 ? 'id' : 'figure'}
          full={truckNumber.length > 7}
        />
        <Cell half label="Capacity">
          <Figure
            value={certification.capacityCy}
            unit="CY"
            kind={truckNumber.length > 4 ? 'id' : 'figure'}
          />
        </Cell>
        <Cell label="Status" full>
          {status}
        </Cell>
        {duplicateWarnings.length > 0 && (
          <Cell label="Possible duplicate" value={duplicateWarnings.join(' ')} tone="amber" full />
        )}
        {reductions.length > 0 && (
          <Cell label="Reductions" value={reductions.join(', ')} tone="blue" full>
            <Text color="blue">{fullLoadText(certification)}</Text>
          </Cell>
        )}
        <Cell label="Contractor" value={certification.contractor} full />
        <Cell label="Plate" value={certification.plate} />
        <Cell label="Body type" value={BODY_TYPES[certification.bodyType]} />
        <Cell label="Driver" value={certification.driverName} />
        <Cell label="Certifier" value={memberName(setup, certification.certifiedBy)} />
        <Cell label="Certified on" value={formatProjectDate(certification.certifiedAt)} />
        <Cell label="Expires" value={formatProjectDate(certification.expiresAt)} />
      </TitleBlock>
      {children}
      <Section title="Photos">
        <Photos
          size={wide ? 168 : undefined}
          photos={photoIds.map((id, index) => ({ id, label: `Photo ${index + 1}` }))}
        />
      </Section>
      <Section title="Measurements">
        <Arithmetic bed={certification.bed} />
        {can('review') && (
          <Button
            kind="quiet"
            label="Correct measurements"
            icon={PencilRuler}
            onPress={() => nav.navigate('CorrectCertification', { truckId, certificationId })}
          />
        )}
      </Section>
    </>
  );
}
