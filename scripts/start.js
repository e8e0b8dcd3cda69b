// npm start: the demo.
import { ensureBuilt } from './steps/build.js';
import { runCommandLine } from './steps/commandLine.js';

await ensureBuilt();
await runCommandLine('demo');
