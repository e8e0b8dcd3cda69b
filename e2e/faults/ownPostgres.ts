// A PostgreSQL of the suite's own, since it gets restarted.
import { execFile } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { freePort } from '../support/freePort';

const DEBIAN = '/usr/lib/postgresql';
const onDebian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
export const postgresPrograms = [...onDebian, ...process.env.PATH.split(delimiter)].find((folder) =>
  existsSync(join(folder, 'initdb')),
);

export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'team-inbox-faults-'));
  chmodSync(folder, 0o777);
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = (program, ...args) => {
    const [command, ...rest] = [...asUser, join(postgresPrograms, program), '-D', 'data', ...args];
    return promisify(execFile)(command, rest, { cwd: folder });
  };
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=${folder}`;
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', options);
  const stop = (mode) => run('pg_ctl', 'stop', '-m', mode);
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  onTestFinished(() => stop('immediate').finally(() => rmSync(folder, { recursive: true })), 60_000);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    restart: (mode) => stop(mode).then(start),
  };
}
