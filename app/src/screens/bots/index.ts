// These screens load as one piece, which keeps what they share out of the web app's first load.
export { BookingsScreen } from './BookingsScreen';
export { BotFlowScreen } from './BotFlowScreen';
export { BotFlowsScreen } from './BotFlowsScreen';
