import { REDEEM_PATH } from '@debris/core/people/access-code';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { route, type Route } from '../navigation/route';
import { ChangeLogScreen } from './change-log-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { DevicesScreen } from './devices/devices-screen';
import { AddMemberScreen } from './members/add-member-screen';
import { EditMemberScreen } from './members/edit-member-screen';
import { ImportMembersScreen } from './members/import-members-screen';
import { MemberScreen } from './members/member-screen';
import { MembersScreen } from './members/members-screen';
import { RedeemScreen } from './redeem/redeem-screen';

declare module '../navigation/route' {
  interface RouteParams {
    Members: { memberId?: string } | undefined;
    Member: { memberId: string };
    EditMember: { memberId: string };
    AddMember: undefined;
    ImportMembers: undefined;
    Devices: undefined;
    ChangeLog: undefined;
    Redeem: undefined;
    ChangePassword: undefined;
  }
}

export const peopleRoutes: Route[] = [
  route('Members', MembersScreen, {
    title: 'Members',
    path: 'manage/members',
    needs: 'readOffice',
    menu: {
      in: ['manage'],
      icon: Users,
      order: 50,
      hint: 'Invitations, roles and password resets',
    },
  }),
  route('AddMember', AddMemberScreen, {
    title: 'Add member',
    path: 'manage/members/new',
    needs: 'manage',
  }),
  route('ImportMembers', ImportMembersScreen, {
    title: 'Import members',
    path: 'manage/members/import',
    needs: 'manage',
  }),
  route('Member', MemberScreen, {
    title: 'Member',
    path: 'manage/members/:memberId',
    needs: 'readOffice',
  }),
  route('EditMember', EditMemberScreen, {
    title: 'Edit member',
    path: 'manage/members/:memberId/edit',
    needs: 'manage',
  }),
  route('Devices', DevicesScreen, {
    title: 'Devices',
    path: 'manage/devices',
    needs: 'readOffice',
    menu: { in: ['manage'], icon: Smartphone, order: 60, hint: 'Last sync, and lost phones' },
  }),
  route('ChangeLog', ChangeLogScreen, {
    title: 'Change log',
    path: 'manage/changes',
    needs: 'readOffice',
    menu: { in: ['manage'], icon: History, order: 70, hint: 'Who changed what, and when' },
  }),
  route('ChangePassword', ChangePasswordScreen, {
    title: 'Change password',
    path: 'settings/password',
    when: 'signedIn',
    menu: { in: ['settings', 'projects'], icon: KeyRound, order: 60 },
  }),
  route('Redeem', RedeemScreen, {
    title: 'Redeem a code',
    path: REDEEM_PATH,
    when: 'always',
    menu: {
      in: ['signIn', 'projects', 'settings'],
      icon: QrCode,
      order: 70,
      hint: 'Invitation or password reset',
    },
  }),
];
