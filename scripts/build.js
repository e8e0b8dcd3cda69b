// npm run build: the server's bundle and the web app, in dist.
import { configuredSentryDsn, ensureBuilt } from './steps/build.js';

await ensureBuilt({ sentryDsn: configuredSentryDsn() });
