// The workspace's flows, and each one in a line.
import { api, type BotFlow, type EventType, FLOW_LIMITS, type Page } from '@team-inbox/contract';
import { type CallState, useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';

const FLOW_EVENTS: EventType[] = ['bot_flow.updated', 'bot_flow.deleted'];

export function useFlows(): CallState<Page<BotFlow>> {
  return useCall(api.listBotFlows, { query: { limit: FLOW_LIMITS.flows } }, { refetchOn: FLOW_EVENTS });
}

export function flowSummary({ trigger, nodes }: BotFlow): string {
  const start =
    trigger.type === 'keyword'
      ? t('bots.trigger.keywordSummary', { keywords: trigger.keywords.join(', ') })
      : t(`bots.trigger.${trigger.type}`);
  return `${start} · ${t('bots.steps', { count: nodes.length })}`;
}
