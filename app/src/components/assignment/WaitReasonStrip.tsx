// Why routing has not given a queued chat to anyone. With routing off, waiting needs no explanation.
import { api, type WaitReason } from '@team-inbox/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { WORKLOAD_EVENTS } from '../../hooks/assignment/useWorkload';
import { useCall } from '../../hooks/data/useCall';
import { useChat, useMember, useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { formatNumber } from '../../utils/format';
import { Banner } from '../ui';
import { passedOverText } from './assignmentSentence';

function reasonText({ state, place, passed_over }: WaitReason): string | undefined {
  if (state === 'empty_pool' || state === 'resting') return t(`assignment.wait.${state}`);
  if (state !== 'nobody_free' || place === null) return undefined;
  const standing =
    place === 1 ? t('assignment.wait.first') : t('assignment.wait.place', { place: formatNumber(place) });
  return `${standing} ${t('assignment.wait.nobody_free', { causes: passedOverText(passed_over) })}`;
}

export function WaitReasonStrip({ conversationId }: { conversationId: string }): ReactNode {
  const chat = useChat(conversationId);
  const assignee = useMember(chat?.assignee_id);
  const routing = useRouting();
  const mayBeQueued =
    routing?.enabled && chat?.waiting_since && (!assignee || assignee.availability === 'off');
  const { data } = useCall(api.getWaitReason, mayBeQueued ? { params: { id: conversationId } } : null, {
    refetchOn: WORKLOAD_EVENTS,
    throttleMs: 2000,
  });
  const message = data && reasonText(data);
  return message ? <Banner strip testID="wait-reason" icon={Hourglass} message={message} /> : null;
}
