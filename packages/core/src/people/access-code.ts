import { z } from 'zod';
import { DEVICE_ALPHABET } from '../tickets/ticket-id';
import { DAY } from '../time';

export const CODE_PURPOSES = ['invitation', 'reset'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

export const CODE_LIFETIMES: Record<CodePurpose, number> = { invitation: 14 * DAY, reset: DAY };

/** Without 0 and 1, which are read as O and I on paper. */
export const CLEAR_LETTERS = DEVICE_ALPHABET.slice(2);

/** 78 bits: too many to find from a stolen hash before the code expires. */
export const CODE_LENGTH = 16;

export const REDEEM_PATH = 'redeem';

const LINK = new RegExp(`^(https?://[^/\\\\\\s@#?]+)/${REDEEM_PATH}#(.+)$`, 'i');

/** A code in any case, spacing or dashes, or its whole link, becomes `ABCD-EFGH-JKMN-PQRS`. */
export const accessCode = z
  .string()
  .max(500, { error: 'This is too long to be a code', abort: true })
  .overwrite((typed) => typed.trim().replace(LINK, '$2'))
  .overwrite((typed) => typed.toUpperCase().replace(/[^0-9A-Z]/g, ''))
  .length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and digits`)
  .regex(new RegExp(`^[${CLEAR_LETTERS}]*$`), 'A code never has 0, 1, I, L, O or U. Look again')
  .overwrite((letters) => letters.replace(/.{4}(?!$)/g, '$&-'));

export interface CodeLink {
  serverUrl: string;
  code: string;
}

/** The code is the fragment, which a browser sends to no server and so to no log. */
export const linkTo = ({ serverUrl, code }: CodeLink): string =>
  `${serverUrl}/${REDEEM_PATH}#${code}`;

export function readLink(text: string): CodeLink | null {
  const [, serverUrl, fragment] = LINK.exec(text) ?? [];
  const code = accessCode.safeParse(fragment).data;
  return serverUrl && code ? { serverUrl: serverUrl.toLowerCase(), code } : null;
}

/** A server's address as people say it. */
export const hostOf = (serverUrl: string): string => serverUrl.replace(/^https?:\/\//, '');
