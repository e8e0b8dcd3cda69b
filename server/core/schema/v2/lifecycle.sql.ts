// Second migration: a chat's lifecycle, with departments, snooze, opening hours, shifts and the rows for reports.

const isoText = (time: string): string =>
  `to_char((${time}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const team = `
alter table workspaces add due_at timestamptz, add closed_since timestamptz, add hours_turn_at timestamptz,
  add reports_since timestamptz;
update workspaces set
  reports_since = now(),
  due_at = (select min(break_until) from members where workspace_id = workspaces.id),
  routing = routing || '{"unopened_minutes": 60, "sticky": false, "departments": [],
      "hours": {"time_zone": "UTC", "week": null, "closed_dates": [], "away_message": null}}'
    || case when routing ->> 'limit' is null and not (routing ->> 'enabled')::boolean then '{"limit": 10}' else '{}' end::jsonb;
create index workspaces_due on workspaces (due_at) where due_at is not null;

alter table members add off_until timestamptz, add shifts jsonb, add shift_turn_at timestamptz,
  add not_responding boolean not null default false, add signed_out boolean not null default false;
drop index members_on_break;
create index members_not_responding on members (id) where not_responding;

create table member_use (
  member_id uuid primary key references members on delete cascade,
  at timestamptz not null
) with (fillfactor = 50);

alter table assignments add department_id uuid, add channel_id uuid;
alter table notes add snooze jsonb;
create index messages_scheduled on messages (author_id) where status = 'scheduled';

create table waits (
  id text collate "C" primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  channel_id uuid not null,
  department_id uuid,
  member_id uuid,
  started_at timestamptz not null,
  ended_at timestamptz not null,
  outcome text not null,
  is_first boolean not null,
  window_missed boolean not null,
  seconds int not null,
  held_seconds int not null,
  -- What a report needs, as one value, which halves the time that reading a month takes.
  packed bytea generated always as (int4send(seconds) || int4send(held_seconds)
    || boolsend(outcome = 'replied') || boolsend(is_first) || boolsend(window_missed)) stored
);
create index waits_by_end on waits (workspace_id, ended_at);
`;

const alerts = `
alter table notifications add department_id uuid, add except_id uuid, add about_id uuid, add topic text,
  add position text collate "C", add silent boolean not null default false;
update notifications set
  audience = case when audience = 'admins' and kind in ('message', 'handoff') then 'pool' else audience end,
  topic = case kind when 'assignment' then 'assigned' when 'message' then 'returned' when 'summary' then 'summary' end;
`;

/** Alarms that are overdue count as over, and a chat that an absent assignee held outside the queue as kept. */
const chats = `
drop index inbox, inbox_unassigned, routing_queue, routing_load;
alter table conversations
  add handed_over_by uuid[] not null default '{}', add department_id uuid, add urgent boolean not null default false,
  add snoozed_until timestamptz, add wait_stage text, add is_load boolean not null default false,
  add active_at timestamptz, add wait jsonb, add hand_over jsonb, add news jsonb, add undo jsonb,
  add group_alerts jsonb, add group_alert_ids uuid[], add line_id uuid, add wait_rank smallint,
  add away_sent_at timestamptz, add unopened_from timestamptz, add due_at timestamptz,
  alter passed_over drop not null,
  -- These three concern most rows, and one rewrite of the table is far quicker than updating them.
  alter needed_cover type boolean using routed,
  alter ended_wait type jsonb using ended_wait
    || jsonb_build_object('outcome', case when ended_wait -> 'reply_ids' = '[]' then 'archived' else 'replied' end),
  alter busy_until type timestamptz using case when status = 'open' then last_reply_at + interval '5 minutes' end;
alter table conversations rename needed_cover to with_stand_in;

update conversations set is_load = true, due_at = busy_until
where waiting_since is null and assignee_id is not null and busy_until > now();

update conversations chat set
  group_alerts = case alert.kind when 'summary' then jsonb_build_object('summary', array[alert.id])
    else jsonb_build_object('call', array[alert.id]) end,
  group_alert_ids = array[alert.id]
from notifications alert where alert.id = chat.shared_alert_id;

update conversations chat set news = jsonb_build_object(
  'order', 0, 'cause', case when new_to_assignee then 'moved' else 'message' end, 'messages', unread_count,
  'seen_by', coalesce(
    (select seen_by from notifications
      where conversation_id = chat.id and kind in ('message', 'assignment', 'handoff') order by at desc limit 1),
    case when queued or group_alerts ? 'call' then '{}' else array_remove(array[assignee_id], null) end))
where waiting_since is not null or group_alerts ? 'call'
  or id in (select conversation_id from notifications where kind = 'assignment');

update conversations chat set
  active_at = known.active,
  wait_stage = case
    when chat.last_inbound_at > now() - interval '20 hours' then 'open'
    when chat.last_inbound_at > now() - interval '24 hours' then 'closing'
    when known.active > now() - interval '24 hours' then 'closed'
    when known.active > now() - interval '168 hours' then 'stale'
    else 'lapsed' end,
  routed = routed and not known.timed_out,
  wait = jsonb_strip_nulls(jsonb_build_object(
    'since', ${isoText('waiting_since')}, 'order', wait_order, 'asked_at', ${isoText('waiting_since')},
    'kept', nullif(known.is_off and not needs_cover, false),
    'from_bot', nullif(bot_state ->> 'handed_off' = ${isoText('waiting_since')}, false),
    'skips', (select jsonb_object_agg(member, ${isoText("now() + interval '15 minutes'")}) from unnest(passed_over) member),
    'held_by', held_by, 'timer_moves', timer_moves,
    'unopened_since', case when assignee_id is not null and not news -> 'seen_by' ? assignee_id::text
      and known.active > now() - interval '1 hour' then ${isoText('known.active')} end,
    'alarms', jsonb_build_object(
      'unanswered', case when known.timed_out then coalesce(
        (select jsonb_build_object('order', 0, 'seen_by', seen_by) from notifications
          where conversation_id = chat.id and kind = 'unanswered' limit 1), '"over"') end,
      'closing', case when last_inbound_at <= now() - interval '20 hours' then 'over' end)))
from (
  select c.id, greatest(c.last_message_at, c.last_inbound_at, c.assigned_at, c.waiting_since) as active,
    coalesce(assignee.availability = 'off', false) as is_off,
    c.timer_alerted or coalesce(greatest(c.assigned_at, c.waiting_since)
      <= now() - make_interval(mins => (w.routing ->> 'unanswered_minutes')::int), false) as timed_out
  from conversations c join workspaces w on w.id = c.workspace_id left join members assignee on assignee.id = c.assignee_id
  where c.waiting_since is not null) known
where known.id = chat.id;

-- Being due, each is saved again by the server, which fills in its timers and any alert that it lacks.
update conversations set
  queued = queued and wait_stage <> 'lapsed',
  line_id = case when queued and wait_stage <> 'lapsed' then channel_id end,
  wait_rank = case when wait_stage in ('stale', 'lapsed') then 2 else 1 end,
  is_load = assignee_id is not null and wait_stage not in ('stale', 'lapsed'),
  rest_until = null,
  timer_from = null,
  due_at = case when wait_stage <> 'lapsed' then waiting_since end
where waiting_since is not null;

alter table conversations drop needs_cover, drop shared_alert_id, drop held_by, drop timer_moves, drop timer_alerted;
-- With the snooze in them, tab counts need only these two.
create index inbox on conversations (workspace_id, status, last_message_at, id) include (snoozed_until)
  where last_message_at is not null;
create index inbox_unassigned on conversations (workspace_id, status, last_message_at, id) include (snoozed_until)
  where assignee_id is null and last_message_at is not null;
create index routing_line on conversations (line_id, wait_rank, waiting_since, wait_order) where line_id is not null;
create index routing_load on conversations (assignee_id, is_load) include (waiting_since, wait_stage)
  where assignee_id is not null and (is_load or waiting_since is not null);
create index routing_unopened on conversations (workspace_id, unopened_from) where unopened_from is not null;
create index conversations_due on conversations (due_at) where due_at is not null;
create index inbox_by_department on conversations (department_id, status, last_message_at, id) where department_id is not null;
create index inbox_snoozed on conversations (workspace_id, status, last_message_at, id) where snoozed_until is not null;
create index inbox_lapsed on conversations (workspace_id, status, last_message_at, id) where wait_stage = 'lapsed';
create index conversations_by_alert on conversations using gin (group_alert_ids) with (fastupdate = off)
  where group_alert_ids is not null;
`;

export const lifecycleSchema = [team, alerts, chats].join('\n');
