// Both screens load as one piece, which keeps what they share out of the web app's first load.
export { BotFlowScreen } from './BotFlowScreen';
export { BotFlowsScreen } from './BotFlowsScreen';
