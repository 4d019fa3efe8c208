import { z } from 'zod';
import { REQUESTS_PER_MINUTE } from '../create-server';
import { CannotStart } from '../errors';

const optional = z.string().optional();

function count(min: number, max: number, usual: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error).default(usual);
}

const SECRET = 'must be at least 32 random characters, as from `openssl rand -hex 32`';
const secret = z
  .string(SECRET)
  .refine((value) => value.length >= 32 && new Set(value).size >= 8, SECRET);

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const schema = z.object({
  DATABASE_URL: z
    .string('is required, such as postgres://debris@localhost/debris')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_CONNECTIONS: count(2, 500, 10),
  HOST: optional,
  PORT: count(0, 65_535, 8443),
  JWT_SECRET: secret,
  TLS_CERT_FILE: optional,
  TLS_KEY_FILE: optional,
  TLS_PROXY: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list the addresses or ranges of the proxies, such as 127.0.0.1',
    ),
  ).optional(),
  PHOTO_DIR: optional,
  S3_BUCKET: optional,
  S3_ENDPOINT: z
    .string()
    .regex(
      /^(https:\/\/.|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?\/?$)/,
      'must be an https:// address, or http:// on this machine',
    )
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: optional,
  S3_SECRET_ACCESS_KEY: optional,
  MAP_ORIGINS: listOf(
    z
      .string()
      .regex(/^https:\/\/[\w*.:-]+$/, 'must list origins, such as https://tiles.example.org'),
  ).default([]),
  REQUESTS_PER_MINUTE: count(60, 100_000_000, REQUESTS_PER_MINUTE),
  METRICS_TOKEN: secret.optional(),
  SENTRY_DSN: z
    .string()
    .regex(/^https:\/\/\w+@.+\/\d+$/, 'must be an https:// DSN, as Sentry shows it')
    .optional(),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug')
    .default('info'),
});

export type Settings = z.infer<typeof schema>;
export const SETTING_NAMES = Object.keys(schema.shape);

function conflictsIn(given: Partial<Record<keyof Settings, string>>): (string | false)[] {
  const { TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY, PHOTO_DIR, S3_BUCKET } = given;
  return [
    !TLS_CERT_FILE !== !TLS_KEY_FILE && 'TLS_CERT_FILE and TLS_KEY_FILE must be set together.',
    !(TLS_CERT_FILE ?? TLS_KEY_FILE ?? TLS_PROXY) &&
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY to the address of a proxy that ends TLS.',
    !PHOTO_DIR === !S3_BUCKET && 'Set one of PHOTO_DIR and S3_BUCKET, for photos.',
    S3_BUCKET !== undefined &&
      !(given.S3_ACCESS_KEY_ID && given.S3_SECRET_ACCESS_KEY) &&
      'S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
  ];
}

/** Names every setting that is wrong at once, and never its value. An empty one is unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = schema.safeParse(given);
  const problems = [
    ...(error?.issues.map(({ path, message }) => `${String(path[0])} ${message}.`) ?? []),
    ...conflictsIn(given).filter(Boolean),
  ];
  if (!data || problems.length > 0) throw new CannotStart([...new Set(problems)].join('\n'));
  return data;
}
