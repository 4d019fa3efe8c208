import History from 'lucide-react-native/icons/history';
import { useTruck } from '../app/use-data';
import { Badge } from '../kit/badge';
import { Screen } from '../kit/screen';
import type { ScreenProps } from '../navigation/route';
import { CertificationRecord } from './certification-record';
import { TruckNotHere } from './truck-not-here';
import { useCertification } from './use-certification';

/** A certification from a truck's history, which its tickets still cite. */
export function CertificationScreen({ params }: ScreenProps<'Certification'>) {
  const certification = useCertification(params);
  const latest = useTruck(params.truckId)?.current === certification;
  if (!certification) return <TruckNotHere />;
  return (
    <Screen>
      <CertificationRecord
        certification={certification}
        status={<Badge tone="neutral" icon={History} label={latest ? 'Latest' : 'Not in force'} />}
      />
    </Screen>
  );
}
