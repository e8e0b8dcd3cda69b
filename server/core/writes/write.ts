// One transaction under a workspace's lock. Rows are changed in memory, then saved with their events and
// jobs in one round trip, whatever the size of the batch.
import type { Routing, Team } from '@team-inbox/contract';
import type { Bus, Notice } from '../bus';
import { iso } from '../clock';
import type { RowLayouts } from '../database/binaryRows';
import { join, type Reader, raw, type Sql, sql } from '../database/reader';
import { found, memberRemoved, Refusal } from '../errors';
import { appendToLog, type Commit, loggedEvent } from '../eventLog';
import { newId } from '../ids';
import { insertJobs, type JobKind, type NewJob } from '../jobs/job';
import type { ChannelRow, MemberRow, WorkspaceRow } from '../schema/rows';
import type { Announcement, Table, TableRow } from '../schema/table';
import { channels, members } from '../schema/tables';
import { HeldRows, type RowChange } from './heldRows';
import type { Roster } from './roster';

export interface Counters {
  seq: number;
  ordinal: number;
}

export interface ChangeOptions {
  /** No event and no new `seq`: for what clients never see, and for a broadcast's many messages. */
  quiet?: boolean;
}

interface Hideable {
  id: string;
  channel_id?: string;
  contact_id?: string;
}

const MANY_EVENTS = 20;

export class Write {
  readonly nowIso: string;
  readonly workspace: WorkspaceRow;
  /** As the write found it. */
  readonly workspaceBefore: WorkspaceRow;
  /** Removed members too. */
  readonly members: ReadonlyMap<string, MemberRow>;
  readonly channels: ReadonlyMap<string, ChannelRow>;
  readonly notices: Notice[] = [];
  /** Rises with every change, so that a refusal can be told from a half-done one. */
  changeCount = 0;
  hasJobs = false;
  /** Rows were changed in SQL, so `changes` does not tell everything. */
  hasRawChanges = false;

  private readonly held = new Map<
    string,
    Pick<HeldRows<TableRow>, 'takeStatements'> & { table: { isLeaf?: boolean } }
  >();
  private readonly announcements: (() => Announcement)[] = [];
  private readonly unsavedStatements: Sql[] = [];
  private readonly postponed: { asked: Promise<unknown>; finish(): Promise<void> }[] = [];
  private unsavedJobs: NewJob[] = [];
  private workspaceChanged = false;
  private ordinal: number;

  /** `stored` sees only what has been saved. It spares hot paths a round trip; elsewhere use `query`. */
  constructor(
    readonly stored: Reader,
    readonly now: number,
    private readonly roster: Roster,
    private readonly start: Counters,
    private readonly layouts: RowLayouts,
  ) {
    this.nowIso = iso(now);
    this.workspace = roster.workspace;
    this.workspaceBefore = { ...roster.workspace };
    this.members = roster.members;
    this.channels = roster.channels;
    this.ordinal = start.ordinal;
    this.held.set(members.name, new HeldRows(members, roster.members));
    this.held.set(channels.name, new HeldRows(channels, roster.channels));
  }

  get team(): Team {
    return { members: this.members, routing: this.workspace.routing };
  }

  /** As they are stored once this write commits. */
  get counters(): Counters {
    const { start, announcements, ordinal } = this;
    return this.changeCount === 0 ? start : { seq: start.seq + announcements.length, ordinal };
  }

  /** Lets one item of a batch be refused without stopping the rest. A refusal after a change undoes the write. */
  orRefusal<Value>(decide: () => Value): Value | Refusal {
    const changesBefore = this.changeCount;
    try {
      return decide();
    } catch (error) {
      if (error instanceof Refusal && this.changeCount === changesBefore) return error;
      throw error;
    }
  }

  /** The caller as they are now, since their role may have changed while they waited for the lock. */
  actor(memberId: string): MemberRow {
    const member = this.members.get(memberId);
    if (member?.status !== 'active') throw memberRemoved();
    return member;
  }

  /** Whether it, its channel or its contact is being removed. `isNotHidden` is the same test in SQL. */
  isHidden({ id, channel_id = id, contact_id = id }: Hideable): boolean {
    const { hiddenIds } = this.roster;
    return hiddenIds.has(id) || hiddenIds.has(channel_id) || hiddenIds.has(contact_id);
  }

  /** As `found`, for a record that a request names. One that is being removed counts as gone. */
  inUse<Row extends Hideable>(row: Row | undefined, what: string): Row {
    return found(row && !this.isHidden(row) ? row : null, what);
  }

  setHidden(id: string, isHidden: boolean): void {
    if (isHidden) this.roster.hiddenIds.add(id);
    else this.roster.hiddenIds.delete(id);
    // Gives the roster a new revision, so that other servers load it again.
    this.updateWorkspace({});
  }

  /** Rises through the workspace's whole life, to order things by arrival. */
  nextOrdinal(): number {
    this.ordinal += 1;
    return this.ordinal;
  }

  /** A place in a thread: by time, then by arrival. */
  position(time: number = this.now): string {
    return `${positionAt(time)}-${this.nextOrdinal().toString(36).padStart(9, '0')}`;
  }

  insert<Row extends TableRow>(table: Table<Row>, row: NoInfer<Row>, options: ChangeOptions = {}): Row {
    this.track(table, this.rowsOf(table).touch(row, true), options);
    return row;
  }

  /** `row` must have been read through this write. Replace nested values; never change them in place. */
  update<Row extends TableRow, Guarded>(
    table: Table<Row, Guarded>,
    row: Row,
    patch: NoInfer<Partial<Row> & Partial<Record<Guarded & string, never>>>,
    options: ChangeOptions = {},
  ): Row {
    let isTracked = false;
    for (const key in patch as Partial<Row>) {
      const value = (patch as Partial<Row>)[key];
      if (value === undefined || value === row[key] || key === 'seq') continue;
      if (!isTracked) this.track(table, this.rowsOf(table).touch(row, false), options);
      isTracked = true;
      row[key] = value;
    }
    return row;
  }

  /** For when a derived column is out of date although the row itself is not. */
  saveAgain<Row extends TableRow>(table: Table<Row>, row: Row): void {
    this.track(table, this.rowsOf(table).touch(row, false), { quiet: true });
  }

  /** Runs with the next save, at no cost of a round trip. It must touch no row that is held in memory. */
  alsoSave(statement: Sql): void {
    this.unsavedStatements.push(statement);
    this.changeCount += 1;
  }

  /** For an answer that is not needed yet: its query shares the next round trip, and `act` runs last. */
  beforeSeal<Answer>(asked: Promise<Answer>, act?: (answer: Answer) => Promise<void>): void {
    // Its failure is reported by `postponedAnswers`.
    asked.catch(() => {});
    this.postponed.push({ asked, finish: async () => act?.(await asked) });
  }

  postponedAnswers(): Promise<unknown> {
    return Promise.all(this.postponed.map(({ asked }) => asked));
  }

  async finishPostponed(): Promise<void> {
    for (const { finish } of this.postponed.splice(0)) await finish();
  }

  delete<Row extends TableRow>(table: Table<Row>, row: Row): void {
    const rows = this.rowsOf(table);
    const change = rows.touch(row, false);
    change.deleted = true;
    rows.byId.delete(row.id);
    this.track(table, change, {});
  }

  updateWorkspace(patch: Partial<WorkspaceRow>): void {
    Object.assign(this.workspace, patch);
    this.workspaceChanged = true;
    this.changeCount += 1;
  }

  updateRouting(patch: Partial<Routing>): Routing {
    const routing = { ...this.workspace.routing, ...patch };
    routing.seq = this.announce(() => ({ type: 'routing.updated', data: routing }));
    this.updateWorkspace({ routing });
    return routing;
  }

  /** For an event that is no table's row. Returns its number. */
  announce(build: () => Announcement): number {
    this.changeCount += 1;
    return this.start.seq + this.announcements.push(build);
  }

  /** Jobs in one lane run one at a time, in order. */
  enqueue<Payload>(
    job: JobKind<Payload>,
    payload: Payload,
    options: { at?: number; lane?: string } = {},
  ): void {
    this.unsavedJobs.push({
      kind: job.kind,
      payload,
      lane: options.lane,
      run_at: iso(options.at ?? this.now),
    });
    this.hasJobs ||= !job.unhurried;
    this.changeCount += 1;
  }

  /** Tells every server process, once committed. */
  notify(notice: Notice): void {
    this.notices.push(notice);
    this.changeCount += 1;
  }

  /** What this write has inserted, updated or deleted so far. */
  changes<Row extends TableRow>(table: Table<Row>): RowChange<Row>[] {
    return [...this.rowsOf(table).changes.values()];
  }

  isNew<Row extends TableRow>(table: Table<Row>, id: string): boolean {
    return this.rowsOf(table).changes.get(id)?.before === null;
  }

  peek<Row extends TableRow>(table: Table<Row>, id: string): Row | undefined {
    return this.rowsOf(table).byId.get(id);
  }

  adopt<Row extends TableRow>(table: Table<Row>, fetched: Row[]): Row[] {
    const rows = this.rowsOf(table);
    return fetched.flatMap((row) => rows.adopt(row) ?? []);
  }

  /** Rows of this workspace by id, from memory where it has them. The table needs a `workspace_id`. */
  async load<Row extends TableRow & { workspace_id: string }>(
    table: Table<Row>,
    ids: Iterable<string>,
  ): Promise<ReadonlyMap<string, Row>> {
    const { byId } = this.rowsOf(table);
    const missing = [...ids].filter((id) => !byId.has(id));
    if (missing.length > 0) {
      const fetched = await this.stored.select(table, sql`id = any(${missing})`);
      this.adopt(
        table,
        fetched.filter((row) => row.workspace_id === this.workspace.id),
      );
    }
    return byId;
  }

  async get<Row extends TableRow & { workspace_id: string }>(
    table: Table<Row>,
    id: string,
  ): Promise<Row | undefined> {
    return (await this.load(table, [id])).get(id);
  }

  /** `condition` follows `where`, and must keep to this workspace. */
  async select<Row extends TableRow>(table: Table<Row>, condition: Sql): Promise<Row[]> {
    await this.save();
    return this.adopt(table, await this.stored.select(table, condition));
  }

  /** Reads, seeing every change made so far. */
  async query<Row>(query: Sql): Promise<Row[]> {
    await this.save();
    return this.stored.rows<Row>(query);
  }

  /** Changes rows directly. Rows held in memory do not follow, so use it on those only in a write made `alone`. */
  execute<Row>(statement: Sql): Promise<Row[]> {
    this.changeCount += 1;
    this.hasRawChanges = true;
    return this.query<Row>(statement);
  }

  async save(result?: Sql): Promise<void> {
    const statements = this.takeRowStatements({ withLeaves: true });
    statements.push(...this.unsavedStatements.splice(0));
    if (this.unsavedJobs.length > 0) statements.push(insertJobs(this.workspace.id, this.unsavedJobs));
    this.unsavedJobs = [];
    await this.runAsOne(statements, result);
  }

  private takeRowStatements({ withLeaves }: { withLeaves: boolean }): Sql[] {
    // A fixed order keeps the number of distinct prepared statements small.
    const tables = [...this.held].sort(([a], [b]) => (a < b ? -1 : 1));
    return tables.flatMap(([, rows]) =>
      withLeaves || !rows.table.isLeaf ? rows.takeStatements(this.layouts) : [],
    );
  }

  private async runAsOne(statements: Sql[], result: Sql = sql`select 1`): Promise<void> {
    if (statements.length === 0) return;
    const steps = statements.map((statement, index) => sql`${raw(`step${index}`)} as (${statement})`);
    await this.stored.rows(sql`with ${join(steps)} ${result}`);
  }

  /** Saves everything. Returns the events, for the queue to publish after it commits. */
  async seal(bus: Bus): Promise<Commit | null> {
    if (this.changeCount === 0) return null;
    // In a large write, the database saves the chats while the rest is being written out.
    const savingRows =
      this.announcements.length >= MANY_EVENTS &&
      this.runAsOne(this.takeRowStatements({ withLeaves: false }));
    return (await Promise.all([savingRows, this.saveWithEvents(bus)]))[1];
  }

  private async saveWithEvents(bus: Bus): Promise<Commit | null> {
    const { workspace, roster, start } = this;
    const commit: Commit = {
      workspaceId: workspace.id,
      firstSeq: start.seq + 1,
      lastSeq: this.counters.seq,
      events: this.announcements.map((build, index) =>
        loggedEvent(start.seq + 1 + index, build(), this.team),
      ),
    };
    const hasEvents = commit.events.length > 0;
    if (this.workspaceChanged || this.rowsOf(members).changes.size + this.rowsOf(channels).changes.size > 0) {
      roster.revision = newId();
    }
    const settings = this.workspaceChanged
      ? sql`, name = ${workspace.name}, routing = ${JSON.stringify(workspace.routing)}, due_at = ${workspace.due_at},
        closed_since = ${workspace.closed_since}, hours_turn_at = ${workspace.hours_turn_at}`
      : sql``;
    this.alsoSave(sql`update workspaces
      set seq = ${commit.lastSeq}, ordinal = ${this.ordinal}, revision = ${roster.revision} ${settings}
      where id = ${workspace.id}`);
    if (hasEvents) this.alsoSave(appendToLog(commit, this.nowIso));
    const committed: Notice[] = hasEvents ? [{ topic: 'committed', workspaceId: workspace.id }] : [];
    await this.save(bus.statementFor([...this.notices, ...committed]));
    return hasEvents ? commit : null;
  }

  private rowsOf<Row extends TableRow>(table: Table<Row>): HeldRows<Row> {
    if (!this.held.has(table.name)) this.held.set(table.name, new HeldRows(table));
    return this.held.get(table.name) as HeldRows<Row>;
  }

  private track<Row extends TableRow>(
    table: Table<Row>,
    change: RowChange<Row>,
    options: ChangeOptions,
  ): void {
    this.changeCount += 1;
    const { announce, announceDeletion } = table;
    if (!announce || options.quiet || change.announced) return;
    change.announced = true;
    change.row.seq = this.announce(() =>
      change.deleted && announceDeletion ? announceDeletion(change.row) : announce(change.row, change.before),
    );
  }
}

/** Sorts before every position of that millisecond. */
export function positionAt(time: number): string {
  return String(Math.max(0, time)).padStart(14, '0');
}

/** State that a feature keeps for the length of one write. */
export function perWrite<State>(initial: () => State): (write: Write) => State {
  const states = new WeakMap<Write, State>();
  return (write) => {
    const state = states.get(write) ?? initial();
    states.set(write, state);
    return state;
  };
}
