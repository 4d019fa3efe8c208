import type { Certification } from '@debris/core/trucks/truck';
import { useTruck } from '../app/use-data';

type Ids = Pick<Certification, 'truckId' | 'certificationId'>;

export const useCertification = ({ truckId, certificationId }: Ids): Certification | undefined =>
  useTruck(truckId)?.certifications.find((each) => each.certificationId === certificationId);
