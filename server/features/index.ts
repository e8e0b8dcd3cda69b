// The features, in the order they are installed, which is also the order of their last steps in a write.
import type { Feature } from '../core/context';
import { assignmentFeature } from './assignment';
import { authFeature } from './auth';
import { botsFeature } from './bots';
import { broadcastsFeature } from './broadcasts';
import { channelsFeature } from './channels';
import { contactsFeature } from './contacts';
import { conversationsFeature } from './conversations';
import { erasureFeature } from './erasure';
import { inboundFeature } from './inbound';
import { mediaFeature } from './media';
import { notificationsFeature } from './notifications';
import { paymentsFeature } from './payments';
import { realtimeFeature } from './realtime';
import { routingFeature } from './routing';
import { sendingFeature } from './sending';
import { teamFeature } from './team';
import { templatesFeature } from './templates';

export const FEATURES: readonly Feature[] = [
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
  // After bots, which may tag a contact.
  contactsFeature,
  // These two stay last: routing sees what everything else did, and who is told depends on routing.
  routingFeature,
  notificationsFeature,
];
