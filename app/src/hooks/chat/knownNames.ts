// The names that a quick reply or a template can be filled with, before the member sends it.
import { type Contact, fillTemplate, templateVariableNames } from '@team-inbox/contract';
import { store } from '../../services/client';

/** Empty where the name is not known. */
export interface KnownNames {
  first_name: string;
  name: string;
  agent_name: string;
}

const TITLE = /^\P{L}*(mrs?|ms|miss|dra?|prof|sra?)\.?\s+/iu;
const WORD = /\p{L}[\p{L}\p{M}'’-]*/u;
const GREETING = /^\W*(?:hi|hello|hey|dear|hola|olá|oi|hallo|bonjour|ciao),? \{\{\s*(\d+)\s*\}\}/iu;
const ALIASES = new Map<string, keyof KnownNames>([
  ['first_name', 'first_name'],
  ['customer_name', 'first_name'],
  ['name', 'name'],
  ['agent_name', 'agent_name'],
]);

function firstNameIn(name: string): string {
  return WORD.exec(name.normalize('NFKC').replace(TITLE, ''))?.[0] ?? '';
}

/** A phone number, a handle or a stand-in such as "Instagram customer" is no name to greet someone by. */
export function knownNames(contact: Contact): KnownNames {
  const { me } = store.getState();
  const isNamed = contact.has_name !== false && !contact.is_group && contact.name !== contact.handle;
  const first_name = isNamed ? firstNameIn(contact.name) : '';
  return {
    first_name,
    name: first_name && contact.name,
    agent_name: me?.has_name ? firstNameIn(me.display_name) : '',
  };
}

/** What a variable of this text stands for, by its name or because a greeting comes before it. */
export function nameFor(variable: string, text: string, names: KnownNames): string {
  const key = GREETING.exec(text)?.[1] === variable ? 'first_name' : ALIASES.get(variable.toLowerCase());
  return key ? names[key] : '';
}

/** A variable with no known value stays in its braces, and the composer asks before sending that. */
export function withNames(text: string, names: KnownNames): string {
  return fillTemplate(
    text,
    templateVariableNames(text).map((variable) => nameFor(variable, text, names)),
  );
}
