import { route, type Route } from '../navigation/route';
import { CertificationScreen } from './certification-screen';
import { CertifyTruckScreen } from './certify-truck-screen';
import { CorrectCertificationScreen } from './correct-certification-screen';
import { TruckDetailScreen } from './truck-detail-screen';
import { TrucksScreen } from './trucks-screen';

declare module '../navigation/route' {
  interface RouteParams {
    /** With a truck, it recertifies. */
    CertifyTruck: { truckId?: string } | undefined;
    TruckDetail: { truckId: string };
    Certification: { truckId: string; certificationId: string };
    CorrectCertification: { truckId: string; certificationId: string };
  }
}

export const truckRoutes: Route[] = [
  route('Trucks', TrucksScreen, { title: 'Trucks', path: 'trucks' }),
  route('CertifyTruck', CertifyTruckScreen, {
    title: 'Certify Truck',
    path: 'certify',
    needs: 'certify',
  }),
  route('TruckDetail', TruckDetailScreen, { title: 'Truck', path: 'trucks/:truckId' }),
  route('Certification', CertificationScreen, {
    title: 'Certification',
    path: 'trucks/:truckId/certifications/:certificationId',
  }),
  route('CorrectCertification', CorrectCertificationScreen, {
    title: 'Correct measurements',
    path: 'trucks/:truckId/certifications/:certificationId/correct',
    needs: 'review',
  }),
];
