// The tables that several features share, and the event that a change to each one makes.
import {
  type Addressing,
  Assignment,
  Channel,
  Contact,
  Member,
  Message,
  Note,
  Notification,
  Template,
} from '@team-inbox/contract';
import { z } from 'zod';
import { foldText } from '../searchText';
import { phoneKey } from './derived';
import type * as Rows from './rows';
import { contactSearch, messageSearch, noteSearch } from './searched';
import { defineTable } from './table';

const SORT_NAME_CHARS = 40;

/** Compiled, because every message announces several of these. */
const PUBLIC = {
  contact: z.compile(Contact),
  message: z.compile(Message),
  assignment: z.compile(Assignment),
  notification: z.compile(Notification),
};

export const members = defineTable<Rows.MemberRow>()({
  name: 'members',
  columns: [...Member.keyof().options, 'last_turn', 'shift_turn_at', 'signed_out', 'preferences'],
  announce: (row) => ({ type: 'member.updated', data: Member.parse(row) }),
});

export const channels = defineTable<Rows.ChannelRow>()({
  name: 'channels',
  columns: [
    ...Channel.keyof().options,
    'owner_id',
    'credential_ref',
    'app_secret_ref',
    'last_event_at',
    'last_bad_signature_at',
    'health',
  ],
  announce: (row) => ({ type: 'channel.updated', data: Channel.parse(row) }),
  announceDeletion: ({ id }) => ({ type: 'channel.deleted', data: { id } }),
});

export const contacts = defineTable<Rows.ContactRow>()({
  name: 'contacts',
  columns: [...Contact.keyof().options, 'named_by'],
  derived: {
    phone_key: ({ phone }) => phone && phoneKey(phone),
    sort_name: ({ name }) => [...foldText(name)].slice(0, SORT_NAME_CHARS).join(''),
    search: contactSearch,
  },
  announce: (row) => ({ type: 'contact.updated', data: PUBLIC.contact.parse(row) }),
  announceDeletion: ({ id }) => ({ type: 'contact.deleted', data: { id } }),
});

export const identities = defineTable<Rows.IdentityRow>()({
  name: 'contact_identities',
  columns: ['id', 'contact_id', 'replaced_by'],
});

export const messages = defineTable<Rows.MessageRow>()({
  name: 'messages',
  isLeaf: true,
  columns: [...Message.keyof().options, 'workspace_id', 'channel_id', 'resends', 'started_at'],
  derived: { search: messageSearch },
  announce(row, before) {
    const change = before?.status === row.status ? 'message.updated' : 'message.status';
    return { type: before ? change : 'message.new', data: PUBLIC.message.parse(row) };
  },
});

export const parkedEvents = defineTable<Rows.ParkedRow>()({
  name: 'parked_events',
  columns: ['id', 'channel_id', 'external_id', 'event', 'at'],
});

export const mediaFiles = defineTable<Rows.MediaRow>()({
  name: 'media_files',
  columns: [
    'id',
    'workspace_id',
    'conversation_id',
    'message_id',
    'kind',
    'mime_type',
    'filename',
    'size',
    'state',
    'source',
    'created_at',
  ],
});

export const notes = defineTable<Note>()({
  name: 'notes',
  columns: Note.keyof().options,
  derived: { search: noteSearch },
  announce: (row) => ({ type: 'note.created', data: Note.parse(row) }),
});

export const assignments = defineTable<Rows.AssignmentRow>()({
  name: 'assignments',
  isLeaf: true,
  columns: [...Assignment.keyof().options, 'workspace_id', 'channel_id'],
  announce: (row) => ({ type: 'assignment.created', data: PUBLIC.assignment.parse(row) }),
});

function addressing({ member_id, audience, channel_id, department_id, except_id }: Addressing): Addressing {
  return { member_id, audience, channel_id, department_id, except_id };
}

export const notifications = defineTable<Rows.NotificationRow>()({
  name: 'notifications',
  isLeaf: true,
  columns: [
    ...Notification.keyof().options,
    'workspace_id',
    'topic',
    'about_id',
    'message_id',
    'follow_up_at',
  ],
  announce: (row) => ({
    type: 'notification.updated',
    data: PUBLIC.notification.parse(row),
    to: addressing(row),
  }),
  // An audience may have changed since it was told, so everyone hears that its alert is gone.
  announceDeletion: (row) => ({
    type: 'notification.deleted',
    data: { id: row.id },
    to: row.audience ? undefined : addressing(row),
  }),
});

export const templates = defineTable<Rows.TemplateRow>()({
  name: 'templates',
  columns: [...Template.keyof().options, 'workspace_id', 'external_id'],
  announce: (row) => ({ type: 'template.updated', data: Template.parse(row) }),
  announceDeletion: ({ id }) => ({ type: 'template.deleted', data: { id } }),
});
