import { pino } from 'pino';
import { expect, test } from 'vitest';
import { createLogger, startErrorReports } from './error-reports';

test('Sentry hears where a fault was, and nothing that it quoted', async () => {
  const sent = [];
  const transport = () => ({
    send: async (envelope) => (sent.push(envelope), {}),
    flush: async () => true,
  });
  const errors = await startErrorReports(pino({ enabled: false }), {
    dsn: 'https://key@127.0.0.1/1',
    transport,
  });
  const quoted = ['mar', 'ker'].join('');
  errors.report(
    Object.assign(new RangeError(`a\n    at ${quoted}`), { code: '22003', detail: quoted }),
  );
  await errors.close();
  expect(JSON.stringify(sent)).toMatch(/RangeError.*22003.*error-reports\.test/);
  expect(JSON.stringify(sent)).not.toContain(quoted);
});

test.each([
  ['an Error', new RangeError('marker')],
  ['an `err` property', { err: new RangeError('marker') }],
])('a library that logs %s logs its type but not its message', (_name, entry) => {
  const lines = [];

  createLogger('info', { write: (line) => lines.push(line) })
    .child({})
    .error(entry);

  expect(lines).toEqual([expect.stringContaining('RangeError')]);
  expect(lines[0]).not.toContain('marker');
});
