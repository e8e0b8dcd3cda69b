// The `team-inbox` command line. Each command is loaded only when it runs, so `serve` never loads a stand-in.
import { resolve } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { description, version } from '../package.json';
import type { Manifest } from './cli/backup/format';
import { loadEnvironment, portNumber, readSettings, serveSettings, storageSettings } from './cli/settings';

const STORAGE_HELP = `
  DATA_DIR            Files, and the embedded database (default: .data/server)
  DATABASE_URL        PostgreSQL 15 or newer, in place of the embedded database`;

const SERVE_HELP = `
Settings come from the environment, or from .env in the current folder.

Required:
  PUBLIC_URL          Where people and Meta reach the server: https://inbox.example.com
  SECRET_KEY          32 or more random characters. Keep it: it encrypts channel credentials
  SMTP_URL            Sends sign-in codes: smtps://user:password@mail.example.com

Optional:
  HOST, PORT          Where to listen (default: 127.0.0.1, 3000)${STORAGE_HELP}
  TRUST_PROXY         Your reverse proxies' addresses, or none (default: loopback)
  WORKSPACE_CREATORS  Addresses or @domains that may create a workspace, or anyone (default: those who own one).
                      A public server needs it until it has a workspace
  MAIL_FROM           The sender of mail (default: no-reply at PUBLIC_URL's host)
  META_APP_SECRET     Checks Meta's webhooks (default: asked for each channel)
  META_VERIFY_TOKEN   For Meta's webhook setup (default: generated, and shown in the app)
  META_GRAPH_URL      Meta's API, without the version (default: https://graph.facebook.com)
  PUSH_GATEWAY_URL    A gorush server, for pushes to closed apps
  PUSH_GATEWAY_SYNC   true if it runs with core.sync, so that its answers confirm pushes
  APP_IDENTIFIER      The identifier that your phone app was built with
  AI_BASE_URL, AI_MODEL, AI_API_KEY
                      An OpenAI-compatible endpoint, for bots' FAQ answers
  BACKUP_DIR          Where the daily backups go (default: backups in DATA_DIR)
  BACKUPS_KEPT        How many are kept (default: 3; 0 makes none)
  LOG_LEVEL           silent, error, warn, info (default) or debug`;

const BACKUP_HELP = `
The server can keep running. SECRET_KEY is not in the backup, so keep it as well.

Settings, as for the server:${STORAGE_HELP}`;

const RESTORE_HELP = `
A backup of the embedded database also restores into PostgreSQL, and the other way round.
Everyone signs in again, and nothing that was waiting or scheduled goes out without a person.

Settings, as for the server:${STORAGE_HELP}`;

function parsePort(text: string): number {
  const { data: port } = portNumber.safeParse(text);
  if (port === undefined) throw new InvalidArgumentError('It must be a number from 0 to 65535.');
  return port;
}

function contentsOf({ tables, files }: Manifest): string {
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  return `${rows.toLocaleString('en')} rows and ${files.toLocaleString('en')} files`;
}

const program = new Command('team-inbox')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see how to use it.')
  .addHelpText('after', '\nStart with "team-inbox demo". "team-inbox serve --help" lists the settings.');

program
  .command('demo')
  .description('Try it on this machine, with a sample team and stand-ins for Meta and mail')
  .option('--port <number>', "the app's port; the customer page takes the next", parsePort, 3000)
  .option('--data-dir <folder>', 'where the demo keeps its data', '.data/demo')
  .option('--web-root <folder>', 'serve this export of the web app instead of the built one')
  .option('--lan', 'open the server to the local network, for a phone')
  .action(async (options) => {
    const { runDemo } = await import('./demo/runDemo');
    await runDemo(options);
  });

program
  .command('serve')
  .description('Run the server for a real team')
  .addHelpText('after', SERVE_HELP)
  .action(async () => {
    const settings = readSettings(serveSettings, loadEnvironment());
    const { serve } = await import('./cli/serve');
    await serve(settings);
  });

program
  .command('backup')
  .description('Copy the database and files into a new folder')
  .argument('<folder>')
  .addHelpText('after', BACKUP_HELP)
  .action(async (folder: string) => {
    const { backUp } = await import('./cli/backup/backup');
    const manifest = await backUp(readSettings(storageSettings, loadEnvironment()), resolve(folder));
    console.log(`Saved ${contentsOf(manifest)} in ${resolve(folder)}.`);
  });

program
  .command('restore')
  .description('Load a backup into an empty database')
  .argument('<folder>')
  .addHelpText('after', RESTORE_HELP)
  .action(async (folder: string) => {
    const { restore } = await import('./cli/backup/restore');
    const manifest = await restore(readSettings(storageSettings, loadEnvironment()), resolve(folder));
    console.log(`Restored ${contentsOf(manifest)} from ${manifest.created_at}.`);
    console.log('Opt-outs and removals since then are missing. Everyone must sign in again.');
    console.log('Start the server with the SECRET_KEY that it had then.');
  });

// Whatever a command creates is private, whoever made the folder around it.
process.umask(0o077);
// A line that cannot be written, as on a full disk, is dropped.
process.stdout.on('error', () => {});

try {
  await program.parseAsync();
  process.exit();
} catch (error) {
  const isCrash = error instanceof TypeError || error instanceof ReferenceError;
  console.error(error instanceof Error && !isCrash ? error.message : error);
  process.exit(1);
}
