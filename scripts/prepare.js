// Builds the package for `npm pack` and for an install from a git URL. npm also calls this after every install
// in the checkout itself, which should stay quick.
import { configuredSentryDsn, ensureBuilt } from './steps/build.js';
import { root } from './steps/shell.js';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
if (command === 'pack' || command === 'publish' || project !== root)
  await ensureBuilt({ sentryDsn: configuredSentryDsn() });
