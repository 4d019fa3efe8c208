import { graphql } from '@debris/client/api/graphql';
import type { ResultOf } from 'gql.tada';
import LogOut from 'lucide-react-native/icons/log-out';
import type { BadgeProps } from '../../kit/badge';

export const ListDevices = graphql(`
  query Devices($projectId: UUID!) {
    devices(projectId: $projectId) {
      id
      name
      signedIn
      lastSyncBy
      lastSyncAt
      unsent
    }
  }
`);
export type Device = ResultOf<typeof ListDevices>['devices'][number];

export const userOf = ({ signedIn, lastSyncBy }: Device): string =>
  signedIn.join(', ') || (lastSyncBy ?? 'Nobody');

export function statusOf({ signedIn }: Device): BadgeProps {
  if (signedIn.length > 0) return { label: 'Signed in', tone: 'green' };
  return { label: 'Signed out', tone: 'neutral', icon: LogOut };
}
