import type { Commands } from '../commands';

export const importCommands: Commands = () => {};
