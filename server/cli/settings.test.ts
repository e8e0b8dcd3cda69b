import { expect, test } from 'vitest';
import { readSettings, serveSettings } from './settings';

const required = {
  PUBLIC_URL: 'https://inbox.example.com',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
};
const read = (more) => readSettings(serveSettings, { ...required, ...more });

test('three settings are enough, and the server then answers only on this machine', () => {
  expect(read({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: ['loopback'],
    META_GRAPH_URL: 'https://graph.facebook.com',
  });
});

test('every missing or bad setting is named at once, without its value', () => {
  const environment = {
    SECRET_KEY: 'hunter2',
    SMTP_URL: ' ',
    PORT: 'eighty',
    DATABASE_URL: 'mysql://u:hunter2@db',
  };
  expect(() => readSettings(serveSettings, environment)).toThrow(
    [
      'Fix these settings, in the environment or in .env:',
      '  DATABASE_URL must be an address such as postgres://user:password@host/database.',
      '  PORT must be a number from 0 to 65535.',
      '  PUBLIC_URL is missing. Set it to an address such as https://inbox.example.com.',
      '  SECRET_KEY must have 32 characters or more.',
      '  SMTP_URL is missing. Set it to an address such as smtps://user:password@mail.example.com.',
    ].join('\n'),
  );
});

test('what people really type works like the clean form', () => {
  expect(
    read({
      PUBLIC_URL: ' https://Inbox.Example.com/ ',
      DATABASE_URL: '',
      LOG_LEVEL: 'WARN',
      TRUST_PROXY: 'loopback, 10.0.0.0/8 ::1',
      WORKSPACE_CREATORS: 'Ana@Example.com; @example.org',
    }),
  ).toMatchObject({
    PUBLIC_URL: 'https://inbox.example.com',
    DATABASE_URL: undefined,
    LOG_LEVEL: 'warn',
    TRUST_PROXY: ['loopback', '10.0.0.0/8', '::1'],
    WORKSPACE_CREATORS: ['ana@example.com', '@example.org'],
  });
});

test('a server can be opened to anyone, and told to trust no proxy', () => {
  expect(read({ WORKSPACE_CREATORS: 'Anyone', TRUST_PROXY: 'None' })).toMatchObject({
    WORKSPACE_CREATORS: 'anyone',
    TRUST_PROXY: [],
  });
});

test('plain http is accepted on loopback', () => {
  expect(read({ PUBLIC_URL: 'http://localhost:3000' }).PUBLIC_URL).toBe('http://localhost:3000');
});

test.each([
  ['PUBLIC_URL', 'inbox.example.com', 'must be an address'],
  ['PUBLIC_URL', 'http://inbox.example.com', 'must use https'],
  ['PUBLIC_URL', 'https://example.com/inbox', 'must have no path'],
  ['META_GRAPH_URL', 'http://graph.example.com', 'must use https'],
  ['META_GRAPH_URL', 'https://graph.facebook.com/v26.0/', 'must leave out the version'],
  ['TRUST_PROXY', 'true', 'must list your proxies'],
  ['WORKSPACE_CREATORS', 'example.com', 'must list e-mail addresses'],
  ['WORKSPACE_CREATORS', ',', 'must list e-mail addresses'],
])('%s=%s is refused with the cause', (name, value, cause) => {
  expect(() => read({ [name]: value })).toThrow(`${name} ${cause}`);
});
