import { text } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { DEVICE_ID } from '@debris/core/tickets/ticket-id';
import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../database/database';
import { checked } from '../errors';
import { randomLetters } from './random-letters';

export interface Device {
  deviceId: string;
  deviceSecret: string;
}

export interface DeviceClaim {
  id?: string | null;
  secret?: string | null;
  name: string;
}

export async function issueDevice(db: Db, name: string): Promise<Device> {
  const deviceSecret = randomBytes(24).toString('base64url');
  for (;;) {
    const deviceId = randomLetters(12);
    const issued = await db
      .insertInto('devices')
      .values({ id: deviceId, secretHash: hash('sha256', deviceSecret), name })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (issued) return { deviceId, deviceSecret };
  }
}

export async function provenDevice(db: Db, { id, secret }: DeviceClaim): Promise<Device | null> {
  if (!id || !secret || !DEVICE_ID.test(id)) return null;
  const found = await db
    .selectFrom('devices')
    .select('id')
    .where('id', '=', id)
    .where('secretHash', '=', hash('sha256', secret))
    .executeTakeFirst();
  return found ? { deviceId: id, deviceSecret: secret } : null;
}

/** The device that the phone claims to be, or a new one if it cannot prove that. */
export async function deviceFor(db: Db, claim: DeviceClaim): Promise<Device> {
  const name = checked(text(LIMITS.name), claim.name.slice(0, LIMITS.name));
  return (await provenDevice(db, claim)) ?? issueDevice(db, name);
}
