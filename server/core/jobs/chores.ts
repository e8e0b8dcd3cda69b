// Work that repeats on a timer in every server process.
import type { FastifyBaseLogger } from 'fastify';

interface Chore {
  name: string;
  everyMs: number;
  work(): Promise<unknown> | unknown;
  running: Promise<void> | null;
}

export class Chores {
  private readonly chores: Chore[] = [];
  private timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: FastifyBaseLogger) {}

  every(everyMs: number, name: string, work: Chore['work']): void {
    this.chores.push({ name, everyMs, work, running: null });
  }

  start(): void {
    this.timers = this.chores.map((chore) => setInterval(() => this.run(chore), chore.everyMs));
  }

  /** Runs each once, now, without waiting for its timer. */
  async runAll(): Promise<void> {
    for (const chore of this.chores) {
      await chore.running;
      await this.run(chore);
    }
  }

  async stop(): Promise<void> {
    for (const timer of this.timers) clearInterval(timer);
    await Promise.all(this.chores.map((chore) => chore.running));
  }

  private run(chore: Chore): Promise<void> {
    chore.running ??= Promise.resolve()
      .then(chore.work)
      .catch((err: unknown) => this.log.error({ err, chore: chore.name }, 'A timed task failed'))
      .then(() => {
        chore.running = null;
      });
    return chore.running;
  }
}
