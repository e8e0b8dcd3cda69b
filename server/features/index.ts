// The features, and the steps that they add to every write.
import type { Context, Feature } from '../core/context';
import { assignmentFeature } from './assignment';
import { keepCustomers } from './assignment/usualPerson';
import { authFeature } from './auth';
import { botsFeature } from './bots';
import { runBots } from './bots/lastStep';
import { broadcastsFeature } from './broadcasts';
import { tallyBroadcasts } from './broadcasts/tally';
import { channelsFeature } from './channels';
import { contactsFeature } from './contacts';
import { copyTagsToChats, updateCensus } from './contacts/census';
import { conversationsFeature } from './conversations';
import { erasureFeature } from './erasure';
import { inboundFeature } from './inbound';
import { mediaFeature } from './media';
import { notificationsFeature } from './notifications';
import { decideAlerts, prepareAlerts } from './notifications/decide';
import { startPushes } from './notifications/pushes';
import { paymentsFeature } from './payments';
import { realtimeFeature } from './realtime';
import { reportsFeature } from './reports';
import { routingFeature } from './routing';
import { startRouting } from './routing/tick';
import { sendingFeature } from './sending';
import { sendAwayMessages } from './sending/awayMessage';
import { followConsent } from './sending/consent';
import { teamFeature } from './team';
import { coverChats } from './team/availability';
import { keepTime, planTurns } from './team/timetable';
import { templatesFeature } from './templates';

const FEATURES: readonly Feature[] = [
  authFeature,
  teamFeature,
  channelsFeature,
  erasureFeature,
  templatesFeature,
  conversationsFeature,
  assignmentFeature,
  sendingFeature,
  inboundFeature,
  mediaFeature,
  realtimeFeature,
  paymentsFeature,
  botsFeature,
  broadcastsFeature,
  contactsFeature,
  routingFeature,
  notificationsFeature,
  reportsFeature,
];

export async function installFeatures(context: Context): Promise<void> {
  context.writes.addSteps({
    first: [keepTime],
    // Each sees what those before it did: bots change contacts, and who is told depends on routing.
    last: [
      planTurns,
      coverChats,
      followConsent,
      runBots,
      sendAwayMessages,
      tallyBroadcasts,
      keepCustomers,
      copyTagsToChats,
      updateCensus,
      prepareAlerts,
      startRouting(context),
      decideAlerts,
      startPushes(context),
    ],
  });
  for (const install of FEATURES) await install(context);
}
