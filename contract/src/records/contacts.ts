// The customer behind a conversation. A WhatsApp group is a contact too.
import { z } from 'zod';
import { recordBase } from '../fields';

export const Contact = recordBase.extend({
  workspace_id: z.string(),
  name: z.string(),
  /** False while `name` is a stand-in, such as the phone number, that the provider's name may replace. */
  has_name: z.boolean(),
  phone: z.string().nullable(),
  handle: z.string().nullable(),
  is_group: z.boolean(),
  tags: z.array(z.string()),
  assignee_id: z.string().nullable(),
  custom: z.record(z.string(), z.union([z.string(), z.number()])),
  opted_in: z.boolean(),
  /** The customer wrote STOP or stopped marketing at the provider. Overrides `opted_in`. */
  marketing_stopped: z.boolean(),
  /** Their messages are kept, and call for nobody's attention. They get no broadcast. */
  blocked: z.boolean(),
  created_at: z.string(),
});
export type Contact = z.infer<typeof Contact>;

/** In the list, each says on which channels it has a chat. */
export const ListedContact = Contact.extend({ channel_ids: z.array(z.string()) });
export type ListedContact = z.infer<typeof ListedContact>;

/** Contacts with any of the include tags, or all when there are none, and none of the exclude tags. */
export const Segment = recordBase.extend({
  workspace_id: z.string(),
  name: z.string(),
  include_tags: z.array(z.string()),
  exclude_tags: z.array(z.string()),
});
export type Segment = z.infer<typeof Segment>;

export const CustomField = recordBase.extend({
  workspace_id: z.string(),
  key: z.string(),
  label: z.string(),
  type: z.enum(['text', 'number', 'date', 'select']),
  options: z.array(z.string()),
});
export type CustomField = z.infer<typeof CustomField>;
