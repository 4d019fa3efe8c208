import type { Setup } from './rows';

const NOT_ON_RECORD = 'Not on record';

export const siteName = (setup: Setup, id: string): string =>
  setup.sites.get(id)?.name ?? NOT_ON_RECORD;
export const debrisName = (setup: Setup, id: string): string =>
  setup.debrisTypes.get(id)?.label ?? NOT_ON_RECORD;
export const memberName = (setup: Setup, id: string): string =>
  setup.members.get(id)?.displayName ?? NOT_ON_RECORD;
