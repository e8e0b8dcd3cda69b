// A process that commits rows to the embedded database in a folder, printing each id once it is acknowledged.
import { writeSync } from 'node:fs';
import { openDatabase } from '../core/database/open';

const { pool } = await openDatabase({ url: null, dataDir: process.argv[2] as string });
await pool.query('create table if not exists commits (id int primary key, filler text)');
await pool.query('alter table commits alter filler set storage external');
try {
  for (let id = 1; id <= 20_000; id++) {
    await pool.query(`insert into commits values ($1, repeat('x', 20000))`, [id]);
    writeSync(1, `${id}\n`);
  }
} catch (error) {
  console.error((error as Error).message);
}
process.exit(1);
