import { CLEAR_LETTERS } from '@debris/core/people/access-code';
import { randomInt } from 'node:crypto';

const group = () =>
  Array.from({ length: 4 }, () => CLEAR_LETTERS[randomInt(CLEAR_LETTERS.length)]).join('');

/** In groups of four, such as `7F2A-K9QX`. */
export const randomLetters = (length: number): string =>
  Array.from({ length: length / 4 }, group).join('-');
