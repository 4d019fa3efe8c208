import { DEVICE_ALPHABET } from '@debris/core/tickets/ticket-id';
import { hash, randomBytes, randomInt } from 'node:crypto';
import type { Db } from '../database/database';

/** Without 0 and 1, which are read as O and I on a faded ticket. */
const LETTERS = DEVICE_ALPHABET.slice(2);

const fourLetters = () =>
  Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

export interface Device {
  deviceId: string;
  deviceSecret: string;
}

export async function issueDevice(db: Db, name: string): Promise<Device> {
  const deviceSecret = randomBytes(24).toString('base64url');
  for (;;) {
    const deviceId = `${fourLetters()}-${fourLetters()}-${fourLetters()}`;
    const issued = await db
      .insertInto('devices')
      .values({ id: deviceId, secretHash: hash('sha256', deviceSecret), name })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (issued) return { deviceId, deviceSecret };
  }
}

export async function isGenuine(db: Db, { deviceId, deviceSecret }: Device): Promise<boolean> {
  const found = await db
    .selectFrom('devices')
    .select('id')
    .where('id', '=', deviceId)
    .where('secretHash', '=', hash('sha256', deviceSecret))
    .executeTakeFirst();
  return found !== undefined;
}
