// Removing a member: what they hold, and where it goes.
import { api, type Member } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { useMember } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { toast } from '../../services/toast';
import { errorText } from '../../utils/errorText';
import { formatNumber } from '../../utils/format';
import { Banner, Button, SelectField, Sheet, Skeleton, StatTile, Text, XStack } from '../ui';
import { PersonSheet } from './PersonSheet';

const HOLDINGS = ['open_chats', 'waiting_chats', 'archived_chats', 'contacts'] as const;

export function RemoveMemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactNode {
  const params = { id: member.id };
  const name = member.display_name;
  const {
    data: held,
    error,
    refetch,
  } = useCall(api.memberHoldings, { params }, { refetchOn: ['assignment.created'] });
  const [heirId, setHeirId] = useState<string | null>(null);
  const heir = useMember(heirId);
  const [choosing, setChoosing] = useState(false);
  const [removing, setRemoving] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const holdsSomething = HOLDINGS.some((kind) => held?.[kind]);

  async function remove(): Promise<void> {
    setRemoving(true);
    try {
      await call(api.removeMember, { params, body: { hand_over_to: heirId } });
      onClose();
      toast.success(t('team.remove.done', { name }));
    } catch (refusal) {
      setFailure(refusal);
      setRemoving(false);
    }
  }

  return (
    <Sheet
      title={t('team.remove.title', { name })}
      onClose={onClose}
      footer={
        <XStack gap={8} alignItems="stretch">
          <Button grow kind="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            grow
            kind="danger"
            label={t('team.remove.confirm')}
            disabled={!held}
            loading={removing}
            onPress={remove}
          />
        </XStack>
      }
    >
      <Text color="muted">{t('team.remove.message')}</Text>
      {!held && !error && <Skeleton rows={1} />}
      {!held && error && (
        <Banner
          tone="warning"
          message={errorText(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {held && !holdsSomething && <Text color="muted">{t('team.remove.holdsNothing')}</Text>}
      {held && holdsSomething && (
        <>
          <XStack gap={4} alignItems="stretch">
            {HOLDINGS.map((kind) => (
              <StatTile
                key={kind}
                color="text"
                value={formatNumber(held[kind])}
                label={t(`team.remove.${kind}`)}
              />
            ))}
          </XStack>
          <SelectField
            label={t('team.remove.destination')}
            value={heir?.display_name ?? t('team.remove.queue')}
            onPress={() => setChoosing(true)}
          />
        </>
      )}
      {failure !== undefined && <Banner tone="danger" message={errorText(failure)} />}
      {choosing && (
        <PersonSheet
          title={t('team.remove.destination')}
          currentId={heirId}
          offers={({ id }) => id !== member.id}
          nobody={{ label: t('team.remove.queue'), hint: t('team.remove.queueHint') }}
          onChoose={({ memberId }) => {
            setHeirId(memberId);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Sheet>
  );
}
