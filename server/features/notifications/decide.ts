// The step of a write that works out, after routing, who is told and which alerts are over.
import { groupBy } from '../../core/groupBy';
import type { Write } from '../../core/writes/write';
import { journals } from '../conversations/lifecycle/journal';
import { askForAlerts, storedAlerts } from '../conversations/storedAlerts';
import { matchChatAlerts } from './chatAlerts';
import { followUpOnInherited } from './followUp';
import { announceInherited } from './inherited';
import { alertAboutFailures, alertAboutMentions, followRevision, revisedMessages } from './messageAlerts';
import { raiseTogether } from './raiseTogether';

/** A step ahead of routing, whose round trip it shares. */
export function prepareAlerts(write: Write): void {
  askForAlerts(write, journals(write).keys());
}

export async function decideAlerts(write: Write): Promise<void> {
  const touched = [...journals(write).values()];
  const revised = revisedMessages(write);
  const chatIds = new Set([...journals(write).keys(), ...revised.map((message) => message.conversation_id)]);
  const stored = groupBy(await storedAlerts(write, chatIds), (row) => row.conversation_id);
  await raiseTogether(
    write,
    touched.flatMap((journal) => matchChatAlerts(write, journal, stored.get(journal.chat.id) ?? [])),
  );
  for (const message of revised) followRevision(write, message, stored.get(message.conversation_id) ?? []);
  alertAboutMentions(write);
  alertAboutFailures(write);
  await announceInherited(write);
  followUpOnInherited(write);
}
