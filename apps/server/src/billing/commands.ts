import type { Commands } from '../commands';

export const billingCommands: Commands = () => {};
