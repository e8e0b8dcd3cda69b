// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import { join } from 'node:path';
import { EXPO_OPTIONS } from './steps/buildWeb.js';
import { ensureInstalled } from './steps/install.js';
import { root, step, tool } from './steps/shell.js';

await ensureInstalled();
for (const platform of ['ios', 'android']) {
  // Hermes's compiler has no build for Arm Linux.
  const flags = ['--platform', platform, '--no-bytecode', '--output-dir', join(root, 'dist', platform)];
  await step(`Exporting the ${platform} bundle`, [...tool('expo'), 'export', ...flags], EXPO_OPTIONS);
}
