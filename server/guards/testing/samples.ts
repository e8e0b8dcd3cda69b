// Good input for every call, in an order in which each succeeds. A call or an id field that is missing here fails
// access.test.ts, so that nothing new goes unguarded.
import { randomUUID } from 'node:crypto';
import { api } from '@team-inbox/contract';
import { inAnHour } from './furnish';

const tags = { include_tags: ['vip'], exclude_tags: ['late'] };
const page = { limit: 5, cursor: undefined };

const nodes = [
  { type: 'message', id: 'start', text: 'Hello', next: null },
  { type: 'question', text: 'Where?', field: 'city' },
  { type: 'buttons', text: 'Choose', options: [{ title: 'Go on', next: null }] },
  { type: 'condition', field: 'city', operator: 'equals', value: 'Oslo', otherwise: 'end' },
  { type: 'ai_answer', text: 'Ask', faq: 'We open at nine.' },
  { type: 'book_slot', text: 'When?', time_zone: 'UTC', days: [1], from: '09:00', to: '12:00', minutes: 30 },
  { type: 'payment_link', text: 'Pay', amount_cents: 500, currency: 'EUR' },
];

function inputs(ids, { spare, number, checkout }) {
  const at = (kind, more = {}) => ({ params: { id: ids[kind] }, ...more });
  const chat = (body = undefined) => at('chat', { body });
  const person = { name: 'Ana', handle: 'ana', tags: ['vip'], custom: { city: 'Oslo' }, opted_in: true };
  const filter = {
    department_id: ids.department,
    channel_id: ids.channel,
    status: 'any',
    unread: true,
    is_group: false,
    tags: ['vip'],
  };
  const broadcast = {
    channel_id: ids.channel,
    template_id: ids.template,
    ...tags,
    vars: { 1: 'you' },
    media_id: ids.upload,
  };
  const flow = {
    name: 'Desk',
    trigger: { type: 'keyword', keywords: ['menu'] },
    nodes: [...nodes, { type: 'handoff', department_id: ids.department }],
    active: true,
  };
  const move = { member_id: ids.member, note: 'Yours' };
  const department = { name: 'Billing', member_ids: [ids.member], tags: ['invoice'] };
  const week = { mon: [['9:00', '17:00']] };
  return {
    health: {},
    requestCode: { body: { email: 'someone@example.com' } },
    me: {},
    listWorkspaces: {},
    createWorkspace: { body: { name: 'Second shop', display_name: 'Olivia' } },
    renameWorkspace: { body: { name: 'Corner Shop' } },
    listRemovals: {},
    registerDevice: { body: { push_token: randomUUID(), platform: 'android' } },
    forgetDevice: {},
    changes: { query: { since: 0 } },

    listMembers: { query: { ...page, include_removed: true } },
    inviteMember: { body: { email: 'dee@example.com', role: 'agent', display_name: 'Dee' } },
    updateMember: [
      at('member', {
        body: { availability: 'off', off_until: inAnHour(), shifts: week, hand_over_to: ids.colleague },
      }),
      at('member', {
        body: {
          display_name: 'Carl',
          role: 'agent',
          availability: 'break',
          break_until: inAnHour(),
          chat_limit: 9,
        },
      }),
    ],
    markActive: {},
    memberHoldings: at('member'),
    handOverWaiting: at('member', { body: { member_id: ids.colleague } }),

    listChannels: {},
    channelSetup: {},
    connectChannel: {
      body: { kind: 'whatsapp', label: 'Sales', external_id: spare.id, credential: spare.credential },
    },
    updateChannel: at('channel', { body: { label: 'Help', credential: number.credential } }),
    diagnoseChannel: at('channel'),
    getPaymentSettings: {},
    updatePaymentSettings: { body: checkout },
    listPayments: chat(),

    listConversations: [
      { query: { ...filter, ...page, assignee: ids.member } },
      { query: { ...page, q: 'maya', channel_id: ids.channel, assignee: ids.member } },
      { query: { q: 'hello' } },
      { query: { q: 'hello', except_channel_id: ids.channel } },
      {
        query: { ...page, sort: 'waiting', queued: true, snoozed: false, is_load: false, wait_stage: 'open' },
      },
    ],
    countConversations: { query: filter },
    countWaiting: {},
    openConversation: { body: { contact_id: ids.contact, channel_id: ids.channel } },
    getConversation: chat(),
    listContactConversations: at('contact'),
    getThread: [at('chat', { query: page }), at('chat', { query: { from: '0' } })],
    addNote: chat({ body: 'Look', client_id: randomUUID(), mention_ids: [ids.member] }),
    markRead: chat(),
    markUnread: chat(),
    archive: chat(),
    unarchive: chat(),
    noReplyNeeded: chat(),
    markSeen: chat(),
    needsReply: chat(),
    snooze: chat({ until: inAnHour() }),
    undoSnooze: chat(),
    setUrgent: chat({ urgent: true }),
    clearMany: { body: { action: 'archive', chats: [{ id: ids.chat, seen_seq: 1_000_000 }] } },
    undoClearMany: { body: { chats: [{ id: ids.chat }] } },
    tagMany: { body: { contact_ids: [ids.contact], add: ['new'], remove: ['old'] } },
    countQuiet: { query: { since: '2020-01-01T00:00:00Z' } },
    archiveQuiet: { body: { since: '2020-01-01T00:00:00Z', include_waiting: true } },

    assign: chat({ ...move, department_id: ids.department, needs_reply: true, expected_version: 1 }),
    undoAssign: chat({ expected_version: 2 }),
    assignMany: {
      body: {
        ...move,
        department_id: ids.department,
        chats: [{ id: ids.chat, expected_version: undefined }],
      },
    },
    undoAssignMany: { body: { chats: [{ id: ids.chat, expected_version: 4 }] } },
    takeNext: { body: { channel_id: ids.channel } },
    assignContact: at('contact', { body: move }),
    listChatAssignments: at('chat', { query: page }),
    listContactAssignments: at('contact', { query: page }),
    listAssignments: {
      query: {
        ...page,
        member_id: ids.member,
        department_id: ids.department,
        contact_id: ids.contact,
        q: 'maya',
        reason: 'manual',
        since: '2020-01-01T00:00:00Z',
        until: inAnHour(),
      },
    },
    getRouting: {},
    updateRouting: {
      body: {
        enabled: false,
        limit: 5,
        unanswered_minutes: 600,
        pools: { [ids.channel]: [ids.member] },
        serving_admin_ids: [ids.colleague],
      },
    },
    listDepartments: {},
    createDepartment: { body: department },
    updateDepartment: at('department', { body: { ...department, name: 'Sales' } }),
    getReport: {
      query: {
        since: new Date().toISOString(),
        until: inAnHour(),
        by: 'day',
        time_zone: 'UTC',
        format: 'csv',
      },
    },
    getArrivals: { query: { until: inAnHour() } },
    getHours: {},
    updateHours: {
      body: { time_zone: 'Europe/Oslo', week, closed_dates: ['2030-12-25'], away_message: 'We are closed.' },
    },
    getWorkload: {},
    getWaitReason: chat(),

    mediaLink: at('upload'),
    listMessages: at('chat', { query: page }),
    sendMessage: [
      chat({ kind: 'text', body: 'Hi', client_id: undefined, reply_to_id: ids.failed, send_at: null }),
      chat({ kind: 'document', body: 'Terms', media_id: ids.upload }),
      chat({ kind: 'location', location: { latitude: 1, longitude: 2, name: 'Shop', address: 'High St' } }),
      chat({
        kind: 'contact',
        contacts: [{ name: 'Ana', phones: ['+15555550100'], emails: ['a@example.com'] }],
      }),
      chat({ kind: 'template', template_id: ids.template, variables: ['Maya'] }),
    ],
    cancelMessage: at('scheduled'),
    retryMessage: at('failed', { body: { confirmed: true } }),

    listNotifications: { query: page },
    listAlertChats: at('notification', { query: page }),
    dismissNotifications: { body: { ids: [ids.notification] } },
    sendTestNotification: {},
    updatePreferences: { body: { muted_kinds: ['message'], show_previews: false } },

    listContacts: { query: { ...page, q: 'maya', tags: ['vip'], exclude_tags: ['late'] } },
    createContact: { body: { ...person, phone: null, assignee_id: ids.member } },
    getContact: at('contact'),
    updateContact: at('contact', { body: { ...person, assignee_id: ids.colleague } }),
    changeTags: at('contact', { body: { add: ['new'], remove: ['old'] } }),
    listTags: {},
    listSegments: {},
    createSegment: { body: { name: 'Regulars', ...tags } },
    updateSegment: at('segment', { body: { name: 'Best', ...tags } }),
    listCustomFields: {},
    createCustomField: { body: { key: 'size', label: 'Size', type: 'select', options: ['S', 'M'] } },
    getCustomField: at('field'),
    updateCustomField: at('field', { body: { label: 'Town' } }),

    listBroadcasts: { query: page },
    countAudience: { query: { channel_id: ids.channel, ...tags, parent_id: ids.sentBroadcast } },
    createBroadcast: { body: { ...broadcast, parent_id: ids.sentBroadcast, send_at: null } },
    getBroadcast: at('broadcast'),
    updateBroadcast: at('broadcast', { body: { ...broadcast, send_at: null } }),
    sendBroadcast: at('broadcast', { body: { ...broadcast, send_at: inAnHour() } }),
    resumeBroadcast: at('broadcast', { body: { ...broadcast, name_fallback: 'friend' } }),
    listBroadcastFailures: at('sentBroadcast', { query: page }),
    cancelBroadcast: at('broadcast'),

    listTemplates: { query: { ...page, channel_id: ids.channel } },
    createTemplate: {
      body: {
        channel_id: ids.channel,
        name: 'ready',
        language: 'en',
        category: 'utility',
        body: 'It is ready.',
      },
    },
    getTemplate: at('template'),
    updateTemplate: at('template', { body: { body: 'Hello {{1}}, come by.' } }),
    listQuickReplies: { query: page },
    createQuickReply: { body: { shortcut: 'bye', body: 'Goodbye' } },
    getQuickReply: at('quickReply'),
    updateQuickReply: at('quickReply', { body: { shortcut: 'hey', body: 'Hey' } }),

    listBotFlows: { query: page },
    listBookings: { query: page },
    cancelBooking: at('booking'),
    getBotFlow: at('flow'),
    createBotFlow: { body: flow },
    runBotFlow: chat({ flow_id: ids.flow }),
    stopBotFlow: chat(),
    updateBotFlow: at('flow', { body: flow }),

    deleteBotFlow: at('flow'),
    deleteDepartment: at('department'),
    deleteBroadcast: at('broadcast'),
    deleteQuickReply: at('quickReply'),
    deleteTemplate: at('template'),
    deleteSegment: at('segment'),
    deleteCustomField: at('field', { query: { confirmed: true } }),
    deleteContact: at('contact'),
    removeMember: at('member', { body: { hand_over_to: ids.colleague } }),
    removeChannel: at('channel'),
    // Each of these ends the token or needs a mailed code, so no one run can have them all succeed.
    verifyCode: { body: { email: 'someone@example.com', code: '000000' } },
    deleteWorkspace: { body: { name: 'Not its name' } },
    switchWorkspace: { body: { workspace_id: ids.workspace } },
    signOut: { body: { hand_over_to: ids.colleague } },
  };
}

export function samplesFor({ ids, outside }) {
  return Object.entries(inputs(ids, outside)).flatMap(([name, given]) =>
    [given].flat().map((input) => ({ name, call: api[name], input })),
  );
}
