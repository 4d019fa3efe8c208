import type { NfcState } from '@debris/client/ports/tags';
import type { Subject } from '../stand-ins/camera/picture';
import type { Whereabouts } from '../stand-ins/location';
import type { SimulatedTag } from '../stand-ins/nfc/simulated-tag';
import type { PRINTER_CONDITIONS } from '../stand-ins/printer/printer-stand-in';

/** The world around one phone. */
export interface Conditions extends Whereabouts {
  signal: boolean;
  nfc: NfcState;
  printer: keyof typeof PRINTER_CONDITIONS;
  /** What the camera is pointed at. */
  subject: Subject;
  clockAheadMs: number;
}

/** How the page's server describes a phone to the page. */
export interface PhoneProfile {
  /** Names the phone's storage in the browser. */
  serial: string;
  deviceName: string;
  /** Who is signed in before the app starts, if nobody is. */
  account: { email: string; password: string; projectId?: string } | null;
  paired: boolean;
  /** Until they are changed on the page. */
  conditions: Partial<Conditions>;
}

export interface NamedTag {
  name: string;
  tag: SimulatedTag;
}

/** What the page's server tells the page about the demo project. */
export interface Demo {
  projectId: string;
  officeEmails: string[];
  password: string;
  tags: NamedTag[];
}

export async function fetchJson<T>(path: string): Promise<T> {
  const response = await fetch(path);
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as T;
}
