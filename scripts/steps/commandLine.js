// Runs the built `team-inbox` in this process, so that a signal reaches the server itself.
const PARENT_CHECK_MS = 500;

/** Some shells stay between npm and its script, and die of the SIGTERM that npm passes on. */
export function stopWithParent() {
  const parent = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

/** Arguments given to the npm command follow `args`. */
export async function runCommandLine(...args) {
  stopWithParent();
  process.argv.splice(2, 0, ...args);
  await import('../../bin/team-inbox.js');
}
