// Says which flow a chat is running, and offers Stop. It draws nothing otherwise.
import { api } from '@team-inbox/contract';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactNode } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { useChat } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { toast } from '../../services/toast';
import { Banner } from '../ui';

export function RunningFlowStrip({ conversationId }: { conversationId: string }): ReactNode {
  const flowId = useChat(conversationId)?.bot_flow_id;
  const { data: flow } = useCall(api.getBotFlow, flowId ? { params: { id: flowId } } : null);
  if (!flowId) return null;
  const stop = (): void =>
    void call(api.stopBotFlow, { params: { id: conversationId } }).catch(toast.failure);
  return (
    <Banner
      strip
      testID="running-flow"
      icon={Bot}
      message={flow ? t('bots.run.running', { name: flow.name }) : t('bots.run.runningUnnamed')}
      action={{ label: t('bots.run.stop'), onPress: stop }}
    />
  );
}
