import type { Gps, Position } from '@debris/core/places/gps';
import { dequal } from 'dequal/lite';
import { useLayoutEffect, useRef } from 'react';
import { useClient } from '../app/client-context';
import { useDialogs, type Question } from '../kit/dialogs';
import { useNav } from '../navigation/route';
import { NO_ACCESS } from './gps-status';

const HELD = 'The ticket will be held until an admin accepts it.';

const GPS_WARNINGS = {
  weak: {
    title: 'Weak GPS – wait or continue',
    message: 'The position may be more than 50 m out. It usually improves under open sky.',
    cancel: 'Wait',
  },
  noFix: {
    title: 'No GPS position',
    message: `Wait under open sky, or continue without one. ${HELD}`,
    cancel: 'Wait',
  },
  stale: {
    title: 'GPS position lost',
    message: `The last one is too old to use. Wait, or continue without one. ${HELD}`,
    cancel: 'Wait',
  },
  approximate: {
    title: 'Only approximate location is allowed',
    message: 'Allow precise location in the system’s settings, or the ticket will be flagged.',
  },
  mocked: {
    title: 'This position is simulated',
    message: `Another app is supplying it. ${HELD}`,
  },
} satisfies Partial<Record<Gps['state'], Question>>;

const OUTSIDE: Question = {
  title: 'You are outside the project boundary',
  message: 'If you continue, the ticket is flagged for review.',
};

interface CheckedPosition {
  position: Position | null;
  outOfBoundary: boolean;
}

/**
 * Returns a function that runs the GPS and boundary checks before a save. It resolves to null if the
 * save is cancelled, and throws if `formInputs` changed while it waited for a GPS fix.
 */
export function usePositionCheck(formInputs: unknown): () => Promise<CheckedPosition | null> {
  const client = useClient();
  const dialogs = useDialogs();
  const nav = useNav();
  const latestInputs = useRef(formInputs);
  useLayoutEffect(() => {
    latestInputs.current = formInputs;
  });

  return async () => {
    const gps = await client.gps.waitForResult();
    const { state } = gps;
    if (!nav.isFocused() || state === 'searching') return null;
    if (!dequal(formInputs, latestInputs.current)) {
      throw new Error('Not saved yet, because you changed the form. Check it, then save.');
    }
    if (state === 'denied' || state === 'servicesOff') {
      const { openSettings } = client.ports.location;
      const confirm = openSettings ? 'Open settings' : 'Check again';
      if (await dialogs.confirm({ ...NO_ACCESS[state], confirm })) {
        (openSettings ?? client.gps.retry)();
      }
      return null;
    }
    if (state !== 'good' && !(await dialogs.warn(GPS_WARNINGS[state]))) return null;

    const latestGps = client.gps.current();
    const { position } = latestGps.state === 'good' ? latestGps : gps;
    const outOfBoundary = position !== null && client.data.isOutsideBoundary(position);
    if (outOfBoundary && !(await dialogs.warn(OUTSIDE))) return null;
    return { position, outOfBoundary };
  };
}
