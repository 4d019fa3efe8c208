import { Refusal } from './errors';

/** SQL states and socket errors that mean the database is away, rather than that we are wrong. */
const DATABASE_AWAY =
  /^(08|53|55000|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
/** SQL states disk_full and out_of_memory. `/readyz` stays 200, so they must be reported. */
const DATABASE_EXHAUSTED = ['53100', '53200'];
const DRIVER_GAVE_UP = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Turns any error into one that is safe to show, and reports those that are our own fault. */
export function explainError(error: unknown, report: (error: unknown) => void): Refusal {
  if (error instanceof Refusal) return error;
  const {
    code = '',
    statusCode = 500,
    message = '',
  } = Object(error) as Partial<Error & { code: string; statusCode: number }>;
  if (statusCode < 500) return new Refusal('BAD_INPUT', message);
  if (DATABASE_AWAY.test(code) || DRIVER_GAVE_UP.test(message)) {
    if (DATABASE_EXHAUSTED.includes(code)) report(error);
    return new Refusal('UNAVAILABLE', 'The server cannot reach its storage. Try again shortly.');
  }
  report(error);
  return new Refusal('INTERNAL', 'Something went wrong on the server. Try again.');
}
