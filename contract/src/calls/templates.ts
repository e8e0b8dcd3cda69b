// Templates and quick replies.
import { z } from 'zod';
import { byId, idField, pageOf, pageQuery, repeatable, slugOf, textField } from '../fields';
import { LIMITS } from '../limits';
import { QuickReply, Template } from '../records/templates';
import { hasStrayBraces, templateVariableNames, tidyVariables } from '../rules/templates';
import type { Call } from './call';
import { deleteCall, readCall } from './crud';

function hasUsableVariables(body: string): boolean {
  const names = templateVariableNames(body);
  return (
    names.every((name, index) => name === String(index + 1)) ||
    names.every((name) => /^[a-z][a-z0-9_]*$/.test(name))
  );
}

const templateFields = z.object({
  name: textField(512).transform(slugOf).pipe(z.string().min(1, 'A name needs Latin letters or digits')),
  language: z
    .string()
    .trim()
    .regex(/^[a-z]{2,3}([-_][a-z]{2,3})?$/i, 'Enter a language code, such as en or pt_BR')
    .transform((code) => code.toLowerCase().replace(/[-_](.+)/, (_, region) => `_${region.toUpperCase()}`)),
  category: z.string().toLowerCase().pipe(Template.shape.category),
  body: textField(LIMITS.captionChars)
    .transform(tidyVariables)
    .refine(
      (body) => !hasStrayBraces(body),
      'Write a variable in double braces, with only a to z, digits and _, like {{first_name}}',
    )
    .refine(
      hasUsableVariables,
      'Number the variables from {{1}} without gaps, or name them all, like {{first_name}}',
    ),
});

const quickReplyBody = z.object({
  shortcut: z
    .string()
    .normalize('NFC')
    .transform((typed) =>
      typed
        .replace(/^[\s/]+/, '')
        .trim()
        .toLowerCase()
        .replace(/\s+/g, '-'),
    )
    .pipe(textField(40)),
  body: textField(LIMITS.messageChars),
});

export const templateCalls = {
  listTemplates: {
    method: 'GET',
    path: '/templates',
    access: 'member',
    summary: 'Templates',
    query: pageQuery.extend({ channel_id: idField.optional() }),
    response: pageOf(Template),
  },
  createTemplate: {
    method: 'POST',
    path: '/templates',
    access: 'admin',
    summary: 'Submit a template for approval. With one WhatsApp number, `channel_id` can be left out',
    body: templateFields.extend({
      ...repeatable,
      channel_id: idField.optional(),
      language: templateFields.shape.language.default('en'),
      category: templateFields.shape.category.default('marketing'),
    }),
    response: Template,
  },
  getTemplate: readCall('/templates/:id', 'member', 'One template', Template),
  updateTemplate: {
    method: 'PATCH',
    path: '/templates/:id',
    access: 'admin',
    summary: 'Change the body or category, which submits it again. Name and language are fixed',
    params: byId,
    body: templateFields.partial(),
    response: Template,
  },
  deleteTemplate: deleteCall('/templates/:id', 'admin', 'Delete a template, at the provider too'),
  listQuickReplies: {
    method: 'GET',
    path: '/quick-replies',
    access: 'member',
    summary: 'Quick replies by shortcut',
    query: pageQuery,
    response: pageOf(QuickReply),
  },
  createQuickReply: {
    method: 'POST',
    path: '/quick-replies',
    access: 'admin',
    summary: 'Add a quick reply',
    body: quickReplyBody.extend(repeatable),
    response: QuickReply,
  },
  getQuickReply: readCall('/quick-replies/:id', 'member', 'One quick reply', QuickReply),
  updateQuickReply: {
    method: 'PATCH',
    path: '/quick-replies/:id',
    access: 'admin',
    summary: 'Change a quick reply',
    params: byId,
    body: quickReplyBody.partial(),
    response: QuickReply,
  },
  deleteQuickReply: deleteCall('/quick-replies/:id', 'admin', 'Delete a quick reply'),
} as const satisfies Record<string, Call>;
