import { formatDecimal } from '@debris/core/input/decimal';

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatDecimal(count, 0)} ${count === 1 ? one : many}`;
