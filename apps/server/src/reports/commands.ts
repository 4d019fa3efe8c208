import type { Commands } from '../commands';

export const reportCommands: Commands = () => {};
