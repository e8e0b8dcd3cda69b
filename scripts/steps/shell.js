// Runs the programs behind the npm commands. These scripts are plain JavaScript: they run before any install.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url)).slice(0, -1);

const PLAIN_PROGRESS_SECONDS = 10;

/** The command line for a program of an installed package. Windows cannot spawn node_modules/.bin's. */
export function tool(packageName, program = packageName) {
  const require = createRequire(join(root, 'app', 'package.json'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest);
  return [process.execPath, join(dirname(manifest), typeof bin === 'string' ? bin : bin[program])];
}

export const npm = process.env.npm_execpath ? [process.execPath, process.env.npm_execpath] : ['npm'];

export function start([program, ...args], { env, ...options } = {}) {
  return spawn(program, args, { cwd: root, stdio: 'inherit', env: { ...process.env, ...env }, ...options });
}

function exitCode(child) {
  return new Promise((resolve, reject) =>
    child.on('error', reject).on('close', (code) => resolve(code ?? 1)),
  );
}

/** Shows the program's own output, and stops everything if it fails. */
export async function run(command, options) {
  const code = await exitCode(start(command, options));
  if (code !== 0) process.exit(code);
}

/** Shows one line of progress, and the program's output only if it fails. */
export async function step(label, command, options) {
  const child = start(command, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
    });
  }

  const { isTTY } = process.stderr;
  const began = Date.now();
  const show = (state, end) => {
    const line = `${label}: ${state}${Math.round((Date.now() - began) / 1000)} s`;
    process.stderr.write(isTTY ? `\r\x1b[K${line}${end}` : `${line}\n`);
  };
  const showProgress = () => {
    const percent = output.match(/\d+(?=\.\d%)/g)?.at(-1);
    show(percent ? `${percent}%, ` : '', '');
  };
  showProgress();
  const timer = setInterval(showProgress, isTTY ? 500 : PLAIN_PROGRESS_SECONDS * 1000);
  const code = await exitCode(child).finally(() => clearInterval(timer));
  show(code === 0 ? 'done in ' : 'failed after ', '\n');
  if (code === 0) return;
  console.error(output);
  process.exit(code);
}
