import type { Fact } from '@debris/core/facts/fact';
import type { Changes } from '@debris/core/sync/wire';
import { serialOf } from '@debris/core/tickets/ticket-id';
import { SECOND } from '@debris/core/time';
import { RenewDevice } from '../api/documents';
import { paired } from '../storage/paired';
import type { Pass, SyncParts } from './pass';

const TIMEOUT_MS = 20 * SECOND;

/** Detects that another copy of this installation has issued ticket numbers under its device id. */
export function createCloneDetection({ ports, api, account, session, counter }: SyncParts) {
  /** Persisted, because the evidence arrives once and the renewal request may fail. */
  const clonedDeviceId = paired<string | null>(ports.storage, 'cloned');
  const getDeviceId = () => account.store.getState().deviceId;
  const markCloned = () => clonedDeviceId.set(getDeviceId());
  const isCloned = () => clonedDeviceId.get() === getDeviceId();

  function isAheadOfCounter(fact: Fact): boolean {
    if (fact.type !== 'opened' || fact.entered || fact.deviceId !== getDeviceId()) return false;
    return serialOf(fact.ticketId).sequence > counter.getLastSequence(fact.deviceId);
  }

  return {
    markCloned,
    isCloned,

    inspectChanges({ tickets = [] }: Changes): void {
      if (tickets.some((facts) => facts.some(isAheadOfCounter))) markCloned();
    },

    async renewDeviceIfCloned({ signal }: Pass): Promise<void> {
      if (!isCloned()) return;
      const { renewDevice } = await api.mutate(RenewDevice, {}, { signal, timeoutMs: TIMEOUT_MS });
      await session.adopt(renewDevice);
    },
  };
}
export type CloneDetection = ReturnType<typeof createCloneDetection>;
