// npm run phone: the demo, opened to the local network, and Expo's dev server pointed at it.
import { once } from 'node:events';
import { ensureBuilt } from './steps/build.js';
import { EXPO_OPTIONS } from './steps/buildWeb.js';
import { stopWithParent } from './steps/commandLine.js';
import { start, tool } from './steps/shell.js';

await ensureBuilt();
const demo = start([process.execPath, 'bin/team-inbox.js', 'demo', '--lan', ...process.argv.slice(2)], {
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
const children = [demo];
const stopAll = () => {
  for (const child of children) child.kill();
};
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
stopWithParent();

demo.once('message', ({ url }) => {
  const env = {
    ...EXPO_OPTIONS.env,
    EXPO_PUBLIC_SERVER_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(url).hostname,
  };
  children.push(start([...tool('expo'), 'start'], { ...EXPO_OPTIONS, env }).on('exit', stopAll));
});

[process.exitCode] = await once(demo, 'exit');
stopAll();
