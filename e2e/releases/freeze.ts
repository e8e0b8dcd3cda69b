// Makes the fixture of the current version from the sample team: `npx tsx e2e/releases/freeze.ts`.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import manifest from '../../package.json' with { type: 'json' };
import { backUp } from '../../server/cli/backup/backup';
import { seedSampleTeam } from '../../server/demo/sampleTeam';
import { createTestDatabase } from '../../server/testing/databases';
import { createDevice, emptyDisk } from '../client/device';
import { startSystem } from '../support/system';
import { deviceHolds, FIXTURES, OWNER, serverHolds, toJson } from './frozen';

/** Long enough for the sample broadcast to finish, and for the app's delayed saves. */
const SETTLE_MS = 4000;

const folder = join(FIXTURES, manifest.version);
const home = await createTestDatabase('embedded');
const database = await home.open();
const system = await startSystem({
  home: { ...home, open: async () => database, drop: () => database.close() },
});
await seedSampleTeam(system);
const owner = await system.signIn(OWNER);
await pause(SETTLE_MS);

const device = createDevice(system.url, { ...emptyDisk(), secrets: new Map([['token', owner.token]]) });
await device.account.restore();
while (!device.state().directoryLoaded) await pause(50);
await device.loaders.firstListPage({});
const chatIds = [...device.state().chats.keys()].slice(0, 3);
await Promise.all(chatIds.map((id) => device.loaders.thread(id)));
device.setNetwork(false);
const terms = { uri: 'data:text/plain,Our%20terms', name: 'terms.txt', mime_type: 'text/plain', size: 9 };
await device.outbox.sendMessage(chatIds[0], { body: 'Written offline é😀' });
await device.outbox.sendMessage(chatIds[0], { kind: 'document', body: 'Our terms' }, terms);
await device.outbox.sendNote(chatIds[1], { body: 'A note' });
device.drafts.set(chatIds[2], { text: 'Half a thought', note: false });
await pause(SETTLE_MS);

const held = { server: await serverHolds(owner), device: deviceHolds(device) };
const disk = device.kill();
for (const [id, blob] of disk.files) disk.files.set(id, await blob.text());
await system.close();
await backUp({ DATA_DIR: home.dataDir, DATABASE_URL: null }, join(folder, 'backup'));
await writeFile(join(folder, 'device.json.gz'), gzipSync(toJson({ serverUrl: system.url, disk })));
await writeFile(join(folder, 'held.json.gz'), gzipSync(toJson(held)));
await home.drop();
process.exit();
