// Why a chat is in the queue, and where. With routing off, only cover needs explaining.
import { api } from '@team-inbox/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { WORKLOAD_EVENTS } from '../../hooks/assignment/useWorkload';
import { useCall } from '../../hooks/data/useCall';
import { useChat, useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { formatNumber } from '../../utils/format';
import { Banner } from '../ui';
import { waitCauseText } from './waitWording';

export function WaitReasonStrip({ conversationId }: { conversationId: string }): ReactNode {
  const chat = useChat(conversationId);
  const routing = useRouting();
  const needsReason = chat?.queued && (routing?.enabled || chat.assignee_id !== null);
  const { data } = useCall(api.getWaitReason, needsReason ? { params: { id: conversationId } } : null, {
    refetchOn: WORKLOAD_EVENTS,
    throttleMs: 2000,
  });
  if (!chat || !data?.place) return null;
  const standing =
    data.place === 1
      ? t('assignment.wait.first')
      : t('assignment.wait.place', { place: formatNumber(data.place) });
  return (
    <Banner
      strip
      testID="wait-reason"
      icon={Hourglass}
      message={`${standing} ${waitCauseText(chat, data)}`}
    />
  );
}
