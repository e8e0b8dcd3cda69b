// Reads the operator's settings, and names every missing or bad one at once.
import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { isOnLoopback } from '../core/config';

type Environment = Record<string, string | undefined>;

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const text = (example: string) => z.string(`is missing. Set it to ${example}.`);
const list = z.string().transform((value) =>
  value
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean),
);

function address(protocols: string[], example: string) {
  return text(`an address such as ${example}`).refine(
    (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1)),
    { error: `must be an address such as ${example}.`, abort: true },
  );
}

const webAddress = (example: string) => address(['https', 'http'], example);
const withoutEndSlash = (value: string) => value.replace(/\/+$/, '');

/** For addresses that tokens or credentials travel to. */
function secureAddress(example: string) {
  return webAddress(example).refine(
    (value) => new URL(value).protocol === 'https:' || isOnLoopback(value),
    'must use https, unless it is on this machine (localhost or 127.0.0.1).',
  );
}

function isProxyAddress(entry: string): boolean {
  return PROXY_RANGES.includes(entry) || isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0;
}

export const portNumber = z.coerce
  .number('must be a number from 0 to 65535.')
  .refine(
    (port) => Number.isInteger(port) && port >= 0 && port <= 65535,
    'must be a number from 0 to 65535.',
  );

export const storageSettings = z.object({
  DATA_DIR: z
    .string()
    .default('.data/server')
    .transform((path) => resolve(path)),
  DATABASE_URL: address(['postgres', 'postgresql'], 'postgres://user:password@host/database').optional(),
});

export const serveSettings = storageSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portNumber.default(3000),
  PUBLIC_URL: secureAddress('https://inbox.example.com')
    .refine(
      (value) => new URL(value).href === `${new URL(value).origin}/`,
      'must have no path after the host.',
    )
    .transform((value) => new URL(value).origin),
  SECRET_KEY: text('32 or more random characters, such as from `openssl rand -hex 32`').min(
    32,
    'must have 32 characters or more.',
  ),
  SMTP_URL: address(['smtp', 'smtps'], 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must be a sender such as Team Inbox <inbox@example.com>.')
    .optional(),
  META_GRAPH_URL: secureAddress('https://graph.facebook.com')
    .transform(withoutEndSlash)
    .refine((value) => !/\/v\d+(\.\d+)?$/.test(value), 'must leave out the version.')
    .default('https://graph.facebook.com'),
  META_APP_SECRET: z.string().optional(),
  META_VERIFY_TOKEN: z.string().optional(),
  PUSH_GATEWAY_URL: webAddress('http://127.0.0.1:8088').transform(withoutEndSlash).optional(),
  PUSH_GATEWAY_SYNC: z.stringbool('must be true or false.').default(false),
  APP_IDENTIFIER: z.string().default('app.teaminbox.mobile'),
  AI_BASE_URL: webAddress('http://127.0.0.1:8080/v1').transform(withoutEndSlash).optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  TRUST_PROXY: list
    .transform((entries) => (entries.join() === 'none' ? [] : entries))
    .refine(
      (entries) => entries.every(isProxyAddress),
      "must list your proxies' addresses, such as loopback or 10.0.0.0/8, or be none.",
    )
    .default(['loopback']),
  WORKSPACE_CREATORS: list
    .transform((entries) => (entries.join() === 'anyone' ? ('anyone' as const) : entries))
    .refine(
      (entries) =>
        entries === 'anyone' || (entries.length > 0 && entries.every((entry) => /^[^@]*@[^@]+$/.test(entry))),
      'must list e-mail addresses or domains, such as ana@example.com, @example.org, or be anyone.',
    )
    .optional(),
  BACKUP_DIR: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  BACKUPS_KEPT: z
    .string()
    .regex(/^\d{1,3}$/, 'must be a number from 0 to 999.')
    .transform(Number)
    .default(3),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug.'))
    .default('info'),
});

export type ServeSettings = z.infer<typeof serveSettings>;

/** The environment, over the `.env` file of the current folder. */
export function loadEnvironment(): Environment {
  return { ...(existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {}), ...process.env };
}

/** A blank setting counts as unset. The message never quotes a value, which may be a secret. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
  throw new Error(['Fix these settings, in the environment or in .env:', ...problems].join('\n'));
}
