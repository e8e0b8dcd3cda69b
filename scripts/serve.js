// npm run serve: production.
import { configuredSentryDsn, ensureBuilt } from './steps/build.js';
import { runCommandLine } from './steps/commandLine.js';

await ensureBuilt({ sentryDsn: configuredSentryDsn() });
await runCommandLine('serve');
