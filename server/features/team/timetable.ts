// Opening hours, shifts, and breaks and absences that end at a set time.
import { api, type Hours, standingAt } from '@team-inbox/contract';
import { earliest, iso } from '../../core/clock';
import type { Context } from '../../core/context';
import type { MemberRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import { readRouting } from '../../core/writes/roster';
import type { Write } from '../../core/writes/write';
import { setAvailability } from './availability';

const TURNS = ['break_until', 'off_until', 'shift_turn_at'] as const;

function shiftStanding(write: Write, { shifts: week }: MemberRow): ReturnType<typeof standingAt> | null {
  return week && standingAt({ ...write.workspace.routing.hours, week }, write.now);
}

/** Notes when their shift next starts or ends, and returns whether they are on one. With no shifts they always are. */
function followShifts(write: Write, member: MemberRow): boolean {
  const standing = shiftStanding(write, member);
  write.update(
    members,
    member,
    { shift_turn_at: standing?.until ? iso(standing.until) : null },
    { quiet: true },
  );
  return standing?.isOn ?? true;
}

/** An edit that ends or starts the shift under way counts as that end or start. */
function followEdit(write: Write, member: MemberRow, wasOn: boolean | undefined): void {
  const isOn = followShifts(write, member);
  if (
    wasOn === undefined ||
    wasOn === isOn ||
    !member.shifts ||
    member.off_until ||
    member.status !== 'active'
  )
    return;
  setAvailability(write, member, isOn ? 'available' : 'off');
}

export function changeShifts(write: Write, member: MemberRow, shifts: MemberRow['shifts']): void {
  const wasOn = shiftStanding(write, member)?.isOn;
  followEdit(write, write.update(members, member, { shifts }), wasOn);
}

/** `closedSince` is when the closed period began, should the business be closed now. */
function followHours(write: Write, closedSince: string): void {
  const { isOn, until } = standingAt(write.workspace.routing.hours, write.now);
  write.updateWorkspace({
    closed_since: isOn ? null : closedSince,
    hours_turn_at: until ? iso(until) : null,
  });
}

function planNextTurn(write: Write): void {
  const current = [...write.members.values()].filter((member) => member.status !== 'removed');
  const due_at = earliest([
    write.workspace.hours_turn_at,
    ...current.flatMap((member) => TURNS.map((turn) => member[turn])),
  ]);
  if (due_at !== write.workspace.due_at) write.updateWorkspace({ due_at });
}

/** The first step of every write, so that nothing is decided on hours or shifts that are out of date. */
export function keepTime(write: Write): void {
  const hasPassed = (time: string | null): boolean => time !== null && time <= write.nowIso;
  if (!hasPassed(write.workspace.due_at)) return;
  if (hasPassed(write.workspace.hours_turn_at)) followHours(write, write.nowIso);
  for (const member of write.members.values()) {
    if (member.status === 'removed' || !TURNS.some((turn) => hasPassed(member[turn]))) continue;
    const isOnlyBreakOver = !hasPassed(member.shift_turn_at) && !hasPassed(member.off_until);
    const isIn = isOnlyBreakOver || followShifts(write, member);
    const isStillAbsent = member.off_until !== null && !hasPassed(member.off_until);
    if (!isStillAbsent) setAvailability(write, member, isIn ? 'available' : 'off');
  }
  planNextTurn(write);
}

/** A last step: the tick opens a write when the workspace's next turn is due. */
export function planTurns(write: Write): void {
  const hasMoved =
    write.workspace.hours_turn_at !== write.workspaceBefore.hours_turn_at ||
    write
      .changes(members)
      .some(({ row, before }) => TURNS.some((turn) => row[turn] !== (before?.[turn] ?? null)));
  if (hasMoved) planNextTurn(write);
}

function changeHours(write: Write, patch: Partial<Hours>): Hours {
  const wasOnShift = new Map(
    Array.from(write.members.values(), (member) => [member, shiftStanding(write, member)?.isOn]),
  );
  const { hours } = write.updateRouting({ hours: { ...write.workspace.routing.hours, ...patch } });
  followHours(write, write.workspace.closed_since ?? write.nowIso);
  for (const [member, wasOn] of wasOnShift) followEdit(write, member, wasOn);
  return hours;
}

export function addHoursRoutes({ route, db, writes }: Context): void {
  route(api.getHours, async ({ workspaceId }) => (await readRouting(db, workspaceId)).hours);
  route(api.updateHours, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => changeHours(write, body)),
  );
}
