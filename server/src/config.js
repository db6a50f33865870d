import { z } from 'zod';

const url = (protocol, help) =>
  z.string(help).refine((text) => URL.canParse(text) && protocol.test(new URL(text).protocol), help);

const wholeNumber = (min, max) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}.`).int().min(min).max(max);

const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const SECRET_HELP = 'must be 32 or more random characters. Make one with: openssl rand -hex 32';
const PROXY_HELP = 'must be the number of proxies in front of the server, or their addresses.';
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], PROXY_HELP);

const settings = z
  .object({
    DATABASE_URL: url(
      /^postgres(ql)?:$/,
      'must be an address such as postgres://user:password@host:5432/tillsight.',
    ),
    SERVER_SECRET: z
      .string(SECRET_HELP)
      .refine((text) => text.length >= 32 && new Set(text).size >= 8, SECRET_HELP),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: url(/^https?:$/, 'must be an address such as https://tillsight.example.com.').optional(),
    SMTP_URL: url(
      /^smtps?:$/,
      'must be an address such as smtps://user:password@mail.example.com.',
    ).optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address.').optional(),
    TRUST_PROXY: z.union([wholeNumber(0, 10), commaList.pipe(z.array(proxyAddress))], PROXY_HELP).default(0),
    ALLOWED_ORIGINS: commaList.default([]),
    EVENT_REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(6000),
    SIGN_UPS_PER_HOUR: wholeNumber(1, 1e9).default(100),
    DATABASE_POOL_SIZE: wholeNumber(8, 200).default(12),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent.')
      .default('info'),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is.',
  });

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readConfig(environment) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}`);
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    serverSecret: env.SERVER_SECRET,
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustProxy: env.TRUST_PROXY,
    allowedOrigins: env.ALLOWED_ORIGINS,
    eventRequestsPerMinute: env.EVENT_REQUESTS_PER_MINUTE,
    signUpsPerHour: env.SIGN_UPS_PER_HOUR,
    logLevel: env.LOG_LEVEL,
  };
}
