// The whole product for one test file: real server and database, stand-ins, built web app and Chromium.
import { api } from '@team-inbox/contract';
import type { Browser, Page } from 'playwright-core';
import { findWebApp } from '../../server/cli/running';
import type { Config } from '../../server/core/config';
import { startLocalSystem } from '../../server/demo/localSystem';
import { createTestDatabase, type TestDatabase } from '../../server/testing/databases';
import type { StandinOptions } from '../../standins';
import { type Device, launchBrowser, newVisitor, type Visitor } from './browser';
import { freePort } from './freePort';
import { callerFor, type Person } from './person';

/** Where the web app keeps its token. */
const TOKEN_KEY = 'team-inbox.token';

interface SystemOptions {
  config?: Partial<Config>;
  standins?: Partial<StandinOptions>;
  /** In place of an empty database. Closing the system drops it. */
  home?: TestDatabase;
  /** The server's time at its start. */
  startsAt?: number;
  port?: number;
}

export type System = Awaited<ReturnType<typeof startSystem>>;

export async function startSystem(options: SystemOptions = {}) {
  const webRoot = findWebApp(process.env.WEB_ROOT);
  const home = options.home ?? (await createTestDatabase());
  const database = await home.open();
  let skew = options.startsAt ? options.startsAt - Date.now() : 0;
  const clock = { now: () => Date.now() + skew };
  const local = await startLocalSystem({
    database,
    dataDir: home.dataDir,
    host: '127.0.0.1',
    port: options.port ?? (await freePort()),
    clock,
    config: { secretKey: 'k'.repeat(32), webRoot, logLevel: 'error', ...options.config },
    standins: { appSecret: 'test-app-secret', ...options.standins },
  });
  const { url, standins } = local;
  let browser: Promise<Browser> | undefined;
  let teams = 0;

  /** Through the API. */
  async function signIn(email: string, name = ''): Promise<Person> {
    await callerFor(url)(api.requestCode, { body: { email } });
    const code = await standins.mailbox.latestCode(email);
    const { token, member } = await callerFor(url)(api.verifyCode, { body: { email, code } });
    return { email, name, token, id: member?.id ?? '', call: callerFor(url, token) };
  }

  async function invite(by: Person, name: string, role: 'admin' | 'agent'): Promise<Person> {
    const email = `${name.split(' ')[0].toLowerCase()}@${by.email.split('@')[1]}`;
    await by.call(api.inviteMember, { body: { email, role, display_name: name } });
    return signIn(email, name);
  }

  /** A new workspace with a connected WhatsApp number. Each call's people have addresses of their own. */
  async function createTeam() {
    teams += 1;
    const owner = await signIn(`olivia@team${teams}.example`, 'Olivia Owens');
    const workspace = await owner.call(api.createWorkspace, {
      body: { name: 'Corner Shop', display_name: owner.name },
    });
    owner.id = (await owner.call(api.me)).member.id;
    const number = standins.meta.addWhatsAppNumber();
    const channel = await owner.call(api.connectChannel, {
      body: { kind: 'whatsapp', label: 'Support', external_id: number.id, credential: number.credential },
    });
    const [admin, agent] = await Promise.all([
      invite(owner, 'Adam Adler', 'admin'),
      invite(owner, 'Bea Brandt', 'agent'),
    ]);
    return { workspace, number, channel, owner, admin, agent };
  }

  /** Opens the app in a browser context of its own: signed in as `person`, or signed out for null. */
  async function open(
    person: Person | null,
    { path = '/', ...device }: Device & { path?: string } = {},
  ): Promise<Visitor> {
    if (!webRoot) throw new Error('The web app is not built. Run `npm run build`, or set WEB_ROOT.');
    browser ??= launchBrowser();
    const visitor = await newVisitor(await browser, url, device);
    if (person) {
      await visitor.page.goto('/health');
      await visitor.page.evaluate(
        ([key, token]) => localStorage.setItem(key, token),
        [TOKEN_KEY, person.token],
      );
    }
    await visitor.page.goto(path);
    return visitor;
  }

  async function signInOnScreen(page: Page, email: string): Promise<void> {
    await page.getByLabel('E-mail address').fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByLabel('Code', { exact: true }).fill(await standins.mailbox.latestCode(email));
  }

  /** For `afterEach`. */
  async function closePages(): Promise<void> {
    await Promise.all((await browser)?.contexts().map((context) => context.close()) ?? []);
  }

  return {
    ...local,
    database,
    clock,
    /** Moves the server's and the stand-ins' time, not the browser's. */
    advanceClock(ms: number): void {
      skew += ms;
    },
    signIn,
    invite,
    createTeam,
    open,
    signInOnScreen,
    closePages,
    async close(): Promise<void> {
      await (await browser)?.close();
      await local.close();
      await home.drop();
    },
  };
}
