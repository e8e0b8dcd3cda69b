// Loaded into a server under test. It runs ahead by the time in CLOCK_FILE, so that leases end without a wait.
import { readFileSync } from 'node:fs';

const realNow = Date.now;
const read = () => Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));
let ahead = read();
setInterval(() => {
  ahead = Math.max(ahead, read());
}, 100).unref();
Date.now = () => realNow() + ahead;
