import type { Commands } from '../commands';

export const accountCommands: Commands = () => {};
