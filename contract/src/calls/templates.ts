import { idField, pageOf, pageQuery } from '../fields';
import { QuickReply, Template } from '../records/templates';
import type { Call } from './call';

export const templateCalls = {
  listTemplates: {
    method: 'GET',
    path: '/templates',
    access: 'member',
    summary: 'Templates by name',
    query: pageQuery.extend({ channel_id: idField.optional() }),
    response: pageOf(Template),
  },
  listQuickReplies: {
    method: 'GET',
    path: '/quick-replies',
    access: 'member',
    summary: 'Quick replies by shortcut',
    query: pageQuery,
    response: pageOf(QuickReply),
  },
} as const satisfies Record<string, Call>;
