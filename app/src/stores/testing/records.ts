// Whole records for tests, with only what matters spelt out at the call.
import { DEFAULT_ROUTING } from '@team-inbox/contract';

export const at = (minute) => new Date(Date.UTC(2030, 0, 1, 9, minute)).toISOString();

export const aMember = (id, rest = {}) => ({
  id,
  seq: 1,
  workspace_id: 'w',
  user_id: id,
  email: `${id}@example.com`,
  display_name: id,
  has_name: true,
  role: 'agent',
  status: 'active',
  availability: 'available',
  break_until: null,
  off_until: null,
  shifts: null,
  not_responding: false,
  invited_by: null,
  chat_limit: null,
  ...rest,
});

export const aChannel = (id, rest = {}) => ({
  id,
  seq: 1,
  workspace_id: 'w',
  kind: 'whatsapp',
  label: id,
  external_id: id,
  address: '+15550100',
  status: 'connected',
  error: null,
  created_at: at(0),
  ...rest,
});

export const aContact = (id, rest = {}) => ({
  id,
  seq: 1,
  workspace_id: 'w',
  name: id,
  has_name: true,
  phone: null,
  handle: null,
  is_group: false,
  tags: [],
  assignee_id: null,
  custom: {},
  opted_in: false,
  marketing_stopped: false,
  blocked: false,
  created_at: at(0),
  ...rest,
});

export const aChat = (id, { contact = aContact(`contact-${id}`), ...rest } = {}) => ({
  id,
  seq: 1,
  channel_id: 'Support',
  contact_id: contact.id,
  contact,
  assignee_id: null,
  assignment_version: 0,
  new_to_assignee: false,
  is_group: false,
  status: 'open',
  unread_count: 0,
  unread_from: null,
  last_message_at: at(0),
  last_inbound_at: at(0),
  waiting_since: null,
  wait_order: 0,
  wait_stage: null,
  queued: false,
  is_load: false,
  handed_over_by: [],
  department_id: null,
  urgent: false,
  blocked: false,
  scheduled_count: 0,
  snoozed_until: null,
  preview: null,
  bot_flow_id: null,
  bot_node_id: null,
  customer_phone: null,
  ...rest,
});

export const aMessage = (number, rest = {}) => ({
  id: `m${number}`,
  seq: 1,
  conversation_id: 'a',
  client_id: null,
  position: String(number).padStart(6, '0'),
  created_at: at(0),
  direction: 'in',
  author_id: null,
  kind: 'text',
  body: `message ${number}`,
  media_url: null,
  meta: {},
  external_id: null,
  status: 'delivered',
  reached: 'delivered',
  send_at: null,
  error: null,
  ...rest,
});

export const aNotification = (id, rest = {}) => ({
  id,
  seq: 1,
  kind: 'message',
  member_id: 'Ana',
  audience: null,
  seen_by: [],
  channel_id: 'Support',
  conversation_id: `chat-${id}`,
  department_id: null,
  except_id: null,
  position: null,
  silent: false,
  actor_id: null,
  count: 1,
  title: 'New message',
  body: 'Where is my parcel?',
  at: at(0),
  ...rest,
});

export const byId = (...records) => new Map(records.map((record) => [record.id, record]));

/** The part of the state in which Ana is signed in, with one channel. */
export function signedInAsAna(me = {}) {
  const ana = aMember('Ana', me);
  return {
    accountStatus: 'member',
    me: {
      push_token: null,
      preferences: { muted_kinds: [], show_previews: true, sound: true, mail: true },
      ...ana,
    },
    directoryLoaded: true,
    members: byId(ana, aMember('Ben')),
    channels: byId(aChannel('Support')),
    routing: { ...DEFAULT_ROUTING, seq: 1, limit: null },
  };
}
