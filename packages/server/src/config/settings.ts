// Reads and checks the server's settings. None that matters has a default.

import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 8;

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const WEAK_SECRET = `must be ${MIN_SECRET_LENGTH} or more random characters; make one with: openssl rand -hex 32`;

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const mailLimit = z.coerce
  .number('must be a number of mails, or 0 for no limit')
  .int()
  .min(0)
  .optional();

export const settingsSchema = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?$/,
    'postgres://user:password@host:5432/shiftline'
  ),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: address(/^https?$/, 'https://shuttle.company.example').transform(
    url => url.replace(/\/+$/, '')
  ),
  TOKEN_SECRET: z
    .string(WEAK_SECRET)
    .refine(
      secret =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_VARIETY,
      WEAK_SECRET
    ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.company.example'),
  MAIL_FROM: z
    .string('must be a sender such as Shiftline <shuttle@company.example>')
    .includes('@'),
  MAIL_PER_MINUTE: mailLimit,
  MAIL_PER_DAY: mailLimit,
  SMS_GATEWAY: z
    .string()
    .regex(
      /^[\w.+=-]*\{number\}[\w.+=-]*@[a-z\d.-]+$/i,
      'must be an address pattern such as {number}@sms.company.example'
    )
    .optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform(value => (/^\d+$/.test(value) ? Number(value) : value))
    .refine(
      trusted =>
        typeof trusted === 'number' ||
        trusted
          .split(',')
          .every(proxy => proxySchema.safeParse(proxy.trim()).success),
      'must be the number of proxies in front, or their addresses'
    )
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error'],
      'must be debug, info, warn or error'
    )
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Names each bad setting, never its value. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value)
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given
      ? `${name} ${message}`
      : `${name} is not set. It ${message}`;
  });
  throw new SettingsError(lines.join('\n'));
}
