// The member and their availability, which they change from here. Going off offers a hand-over.
import { api, type CallInput, HOUR, type Member, MINUTE } from '@team-inbox/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Inbox from 'lucide-react-native/icons/inbox';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { call } from '../../api/call';
import { t } from '../../locales';
import { toast } from '../../services/toast';
import { useMe, useMembers } from '../../stores/selectors';
import { RADIUS, TARGET } from '../../theme';
import { formatDuration, formatTime } from '../../utils/format';
import {
  ActionSheet,
  AVAILABILITY_TONES,
  Avatar,
  Button,
  PickerSheet,
  StatusDot,
  Tappable,
  Text,
  XStack,
  YStack,
} from '../ui';

const BREAK_LENGTHS = [15 * MINUTE, 30 * MINUTE, HOUR];
const QUEUE = 'queue';

function HandOverPicker({
  me,
  count,
  onClose,
}: {
  me: Member;
  count: number;
  onClose: () => void;
}): ReactNode {
  const colleagues = useMembers().filter(
    ({ id, status, availability }) => id !== me.id && status === 'active' && availability === 'available',
  );
  function handOver(target: string): void {
    call(api.handOverWaiting, {
      params: { id: me.id },
      body: { member_id: target === QUEUE ? null : target },
    }).then(
      ({ moved }) => toast.success(t('account.availability.handedOver', { count: moved })),
      toast.failure,
    );
  }
  return (
    <PickerSheet
      title={t('account.availability.handOverTitle', { count })}
      options={[
        { value: QUEUE, label: t('account.availability.toQueue'), icon: Inbox },
        ...colleagues.map(({ id, display_name }) => ({
          value: id,
          label: display_name,
          leading: <Avatar id={id} name={display_name} size={28} />,
        })),
      ]}
      footer={<Button kind="secondary" label={t('account.availability.keep')} onPress={onClose} />}
      onPick={handOver}
      onClose={onClose}
    />
  );
}

export function AvailabilityButton(): ReactNode {
  const me = useMe();
  const [choosing, setChoosing] = useState(false);
  const [waiting, setWaiting] = useState(0);
  if (!me) return null;
  const params = { id: me.id };
  const state =
    me.availability === 'break' && me.break_until
      ? t('account.availability.breakUntil', { time: formatTime(me.break_until) })
      : t(`common.availability.${me.availability}`);

  async function change(body: CallInput<typeof api.updateMember>['body']): Promise<void> {
    try {
      await call(api.updateMember, { params, body });
      if (body.availability === 'off') setWaiting((await call(api.memberHoldings, { params })).waiting_chats);
    } catch (error) {
      toast.failure(error);
    }
  }

  return (
    <>
      <Tappable
        testID="own-availability"
        aria-haspopup="dialog"
        onPress={() => setChoosing(true)}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 10,
          minHeight: TARGET,
          paddingHorizontal: 8,
          borderRadius: RADIUS.small,
        }}
      >
        <Avatar id={me.id} name={me.display_name} size={32} />
        <YStack flex={1}>
          <Text variant="small" weight={600} numberOfLines={1}>
            {me.display_name}
          </Text>
          <XStack gap={6}>
            <StatusDot tone={AVAILABILITY_TONES[me.availability]} />
            <Text variant="caption" color="muted" grow numberOfLines={1}>
              {state}
            </Text>
          </XStack>
        </YStack>
      </Tappable>
      <ActionSheet
        open={choosing}
        title={t('account.availability.change', { state })}
        onClose={() => setChoosing(false)}
        actions={[
          {
            icon: CircleCheck,
            label: t('common.availability.available'),
            hint: t('account.availability.availableHint'),
            onPress: () => change({ availability: 'available' }),
          },
          {
            icon: Coffee,
            label: t('account.availability.breakOpen'),
            hint: t('account.availability.breakHint'),
            onPress: () => change({ availability: 'break', break_until: null }),
          },
          ...BREAK_LENGTHS.map((ms) => ({
            icon: Timer,
            label: t('account.availability.breakFor', { duration: formatDuration(ms) }),
            onPress: () =>
              change({ availability: 'break', break_until: new Date(Date.now() + ms).toISOString() }),
          })),
          {
            icon: Moon,
            label: t('common.availability.off'),
            hint: t('account.availability.offHint'),
            onPress: () => change({ availability: 'off' }),
          },
        ]}
      />
      {waiting > 0 && <HandOverPicker me={me} count={waiting} onClose={() => setWaiting(0)} />}
    </>
  );
}
