import { expect, test, vi } from 'vitest';
import { explainError } from './explain-error';

test('a full database disk is UNAVAILABLE to the caller and is reported', () => {
  const report = vi.fn();
  const error = { code: '53100' };

  expect(explainError(error, report).code).toBe('UNAVAILABLE');
  expect(report).toHaveBeenCalledWith(error);
});

test.each(['ECONNREFUSED', 'EAI_AGAIN', 'ENETUNREACH'])(
  '%s is UNAVAILABLE and is not reported',
  (code) => {
    const report = vi.fn();

    expect(explainError({ code }, report).code).toBe('UNAVAILABLE');
    expect(report).not.toHaveBeenCalled();
  },
);
