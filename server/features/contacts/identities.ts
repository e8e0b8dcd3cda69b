// The ids, other than their phone, by which a customer's message finds their contact.
import { phoneKey } from '../../core/schema/derived';
import type { IdentityRow } from '../../core/schema/rows';
import { identities } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';

/** The identity by which a number still finds its chat once the contact has another. */
export function formerNumberKey(workspaceId: string, phone: string): string {
  return `${workspaceId} phone ${phoneKey(phone)}`;
}

/** Replaces a stored one without reading it. */
export function saveIdentity(write: Write, identity: IdentityRow): void {
  const held = write.peek(identities, identity.id);
  if (held) write.update(identities, held, identity);
  else write.insert(identities, identity);
}
