// A ticket id is a version 8 UUID, `oooooooo-oooo-8ddd-8dds-ssssssxxxxxx`: the start of its
// owner's id (the truck's), the device code, the sequence, and a twin mark that is normally zero.
// So any phone gets the number from a tag, and the id from a truck and a number.

/** Crockford's base 32, which leaves out I, L, O and U. */
export const DEVICE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const DEVICE_ID = new RegExp(`^[0-9A-Z-]{0,32}[${DEVICE_ALPHABET}]{4}$`);
export const SHORT_CODE = /^[A-Z][A-Z0-9]{1,5}$/;

const OWNER_LENGTH = 13;
const TWIN_LENGTH = 6;

export interface TicketSerial {
  /** The last four characters of the device id. */
  deviceCode: string;
  sequence: number;
}

export const deviceCodeOf = (deviceId: string): string => deviceId.slice(-4);

/** What a truck's id and the ids of all its tickets begin with. */
export const ownerPrefix = (truckOrTicketId: string): string =>
  truckOrTicketId.slice(0, OWNER_LENGTH);

/** `ownerId` is the truck's id or, for a unit ticket, the id of the fact that opens it. */
export function makeTicketId(ownerId: string, { deviceCode, sequence }: TicketSerial): string {
  const device = [...deviceCode].reduce((sum, c) => sum * 32 + DEVICE_ALPHABET.indexOf(c), 0);
  const hex = device.toString(16).padStart(5, '0') + sequence.toString(16).padStart(7, '0');
  const tail = hex.slice(6) + '0'.repeat(TWIN_LENGTH);
  return `${ownerPrefix(ownerId)}-8${hex.slice(0, 3)}-8${hex.slice(3, 6)}-${tail}`;
}

export const isTicketId = (value: string): boolean =>
  /^[0-9a-f]{8}-[0-9a-f]{4}(-8[0-9a-f]{3}){2}-[0-9a-f]{12}$/.test(value);

export function serialOf(ticketId: string): TicketSerial {
  const hex = ticketId.slice(15, 18) + ticketId.slice(20, 23) + ticketId.slice(24, -TWIN_LENGTH);
  const device = parseInt(hex.slice(0, 5), 16);
  const deviceCode = [15, 10, 5, 0].map((bits) => DEVICE_ALPHABET[(device >> bits) & 31]).join('');
  return { deviceCode, sequence: parseInt(hex.slice(5), 16) };
}

/** The id under which a ticket's facts are stored: its own, unless it is a twin. */
export const recordIdOfTicket = (ticketId: string): string =>
  ticketId.slice(0, -TWIN_LENGTH) + '0'.repeat(TWIN_LENGTH);

/** A cloned phone can open a second load under one id. That load becomes a ticket of its own. */
export function twinId(recordId: string, load: { id: string; at: number }): string {
  const mixed = parseInt(load.id.slice(-TWIN_LENGTH), 16) + Math.abs(load.at);
  const mark = (mixed % (16 ** TWIN_LENGTH - 1)) + 1;
  return recordId.slice(0, -TWIN_LENGTH) + mark.toString(16).padStart(TWIN_LENGTH, '0');
}

export function formatTicketNo(shortCode: string, { deviceCode, sequence }: TicketSerial): string {
  return `${shortCode}-${deviceCode}-${String(sequence).padStart(6, '0')}`;
}

export const ticketNoOf = (shortCode: string, ticketId: string): string =>
  formatTicketNo(shortCode, serialOf(ticketId));

/**
 * Reads a number as people type it: any case and separator, with or without the project's code
 * or the leading zeros, and O for 0 or I for 1.
 */
export function parseTicketNo(typed: string): (TicketSerial & { shortCode: string | null }) | null {
  const words = typed.toUpperCase().match(/[A-Z0-9]+/g) ?? [];
  const joined = (words.length === 4 && words[0] === 'TKT' ? words.slice(1) : words).join('-');
  const match =
    /^(?:(\w{2,6})-)?(\w{4})-([0-9OIL]{1,8})$/.exec(joined) ??
    /^(\w{2,6})?(\w{4})(\d{6})$/.exec(joined);
  if (!match) return null;
  const [deviceCode = '', digits = ''] = match
    .slice(2)
    .map((part) => part.replaceAll('O', '0').replace(/[IL]/g, '1'));
  if (!DEVICE_ID.test(deviceCode)) return null;
  return { shortCode: match[1] ?? null, deviceCode, sequence: Number(digits) };
}
