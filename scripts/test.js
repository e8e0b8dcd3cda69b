// npm test: lint, types and every test, quickest first.
import { ensureBuilt } from './steps/build.js';
import { ensureChromium } from './steps/chromium.js';
import { ensureInstalled } from './steps/install.js';
import { npm, run, tool } from './steps/shell.js';

async function check(title, command) {
  console.log(`\n== ${title}`);
  await run(command);
}

await ensureInstalled();
await ensureChromium();
const vitest = [...tool('vitest'), 'run', '--project'];

await check('Lint', [...npm, 'run', '--silent', 'lint']);
await check('Types', [...npm, 'run', '--silent', 'types']);
await check('Contract, stand-ins and server on the embedded database', [...vitest, 'embedded']);
if (process.env.TEST_DATABASE_URL) await check('Server on PostgreSQL', [...vitest, 'postgres']);
await check('App, as iOS and Android', [...npm, 'test', '--workspace', 'app']);
await ensureBuilt();
await check('In the browser', [...vitest, 'e2e']);
