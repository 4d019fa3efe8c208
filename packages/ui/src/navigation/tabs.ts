import type { Role } from '@debris/core/permissions';
import type { LucideIcon } from 'lucide-react-native';
import MapIcon from 'lucide-react-native/icons/map';
import Nfc from 'lucide-react-native/icons/nfc';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import type { TabParams } from './route';

type TabName = keyof TabParams;

export const TAB_ICONS: Record<TabName, LucideIcon> = {
  Tickets: ReceiptText,
  Trucks: Truck,
  Scan: Nfc,
  Map: MapIcon,
  Settings,
};
export const TABS = Object.keys(TAB_ICONS) as TabName[];

export const isTab = (name: string): name is TabName => name in TAB_ICONS;

/** Where each role's work starts. */
export const FIRST_TAB: Record<Role, TabName> = {
  admin: 'Tickets',
  auditor: 'Tickets',
  certifier: 'Trucks',
  loadMonitor: 'Scan',
  disposalMonitor: 'Scan',
};
