// Adds a whole embedded data folder to the current version's fixture: `npx tsx e2e/releases/freezeFolder.ts`.
// It is packed while the database is open, so it is what a kill leaves: a lock, and commits only in the log.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import manifest from '../../package.json' with { type: 'json' };
import { seedSampleTeam } from '../../server/demo/sampleTeam';
import { createTestDatabase } from '../../server/testing/databases';
import { startSystem } from '../support/system';
import { FIXTURES, OWNER, serverHolds, toJson } from './frozen';

/** Long enough for the sample broadcast to finish. */
const SETTLE_MS = 8000;
/** The widest window, since the folder holds three nearly equal catalogues. */
const SMALL = { params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 } };

const home = await createTestDatabase('embedded');
const system = await startSystem({ home });
await seedSampleTeam(system);
const owner = await system.signIn(OWNER);
await pause(SETTLE_MS);
const held = { at: system.clock.now(), token: owner.token, server: await serverHolds(owner) };
await system.stopServer();

// Holding the only connection keeps the database still.
const connection = await system.database.pool.connect();
const contents = ['--exclude', 'standins.json', '--exclude', 'standins.json.*', '-C', home.dataDir, '.'];
const archive = execFileSync('tar', ['-cf', '-', '--numeric-owner', ...contents], { maxBuffer: 2 ** 30 });
connection.release();
await system.close();

const folder = join(FIXTURES, manifest.version);
await mkdir(folder, { recursive: true });
await writeFile(join(folder, 'folder.tar.br'), brotliCompressSync(archive, SMALL));
await writeFile(join(folder, 'folder.json.gz'), gzipSync(toJson(held)));
process.exit();
