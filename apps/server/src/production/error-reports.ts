import type { NodeOptions } from '@sentry/node';
import { pino, type DestinationStream, type Logger } from 'pino';

/** A message can quote a row or a token, so only the error's type, code and stack frames go on. */
function withoutContents(error: unknown): Error {
  const { message = '', stack = '', code } = Object(error) as Partial<NodeJS.ErrnoException>;
  const bare = new Error(/^\w{1,40}$/.test(String(code ?? '')) ? String(code) : 'no code');
  bare.name = (Object(error) as object).constructor.name;
  const frames =
    String(stack)
      .replace(message, '')
      .match(/^ {4}at .*$/gm) ?? [];
  bare.stack = [`${bare.name}: ${bare.message}`, ...frames].join('\n');
  return bare;
}

/** Fastify and its plugins log errors too, such as a failed download's. Those lose their message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      hooks: {
        logMethod(args, writeLog) {
          const [first] = args;
          const error = first instanceof Error ? first : (Object(first) as { err?: unknown }).err;
          if (error) writeLog.call(this, { stack: withoutContents(error).stack }, 'fault');
          else writeLog.apply(this, args);
        },
      },
    },
    destination,
  );
}

/** Logs each fault, and sends it to Sentry too if there is a DSN. */
export async function startErrorReports(
  log: Logger,
  sentry: Pick<NodeOptions, 'dsn' | 'transport'>,
) {
  const Sentry = sentry.dsn ? await import('@sentry/node') : null;
  // The default integrations would attach requests, queries and local variables.
  Sentry?.initWithoutDefaultIntegrations({ ...sentry, maxBreadcrumbs: 0 });
  return {
    report(error: unknown): void {
      const bare = withoutContents(error);
      log.error({ stack: bare.stack }, 'fault');
      Sentry?.captureException(bare);
    },
    close: async () => void (await Sentry?.close(2000)),
  };
}
