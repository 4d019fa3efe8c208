import type { Fix, LocationAccess } from '@debris/core/places/gps';
import type { Stop } from './clock';

export interface LocationPort {
  /** Reads the permission, asking the user first where the system still allows a prompt. */
  requestAccess(): Promise<LocationAccess>;
  /** Reads the permission without a prompt. */
  access(): Promise<LocationAccess>;
  /** Reports about one fix a second, standing still too. */
  watch(listener: (fix: Fix) => void): Stop;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => void) | null;
}
