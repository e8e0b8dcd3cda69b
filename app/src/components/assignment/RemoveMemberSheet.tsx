// Removing a member: what they hold, and where it goes.
import { api, isInPool, type Member } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useWorkload } from '../../hooks/assignment/useWorkload';
import { useCall } from '../../hooks/data/useCall';
import { useChannels, useMember, useMembers, useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { errorText } from '../../utils/errorText';
import { formatNumber } from '../../utils/format';
import { Banner, Button, SelectField, Sheet, Skeleton, StatTile, Text, XStack } from '../ui';
import { isAtLimit } from './memberFacts';
import { type Choice, PersonSheet } from './PersonSheet';
import { agreesToGive } from './questions';

const HOLDINGS = ['open_chats', 'waiting_chats', 'archived_chats', 'contacts'] as const;

/** The channels and departments that only this member serves. */
function DesertedPools({ member }: { member: Member }): ReactNode {
  const members = useMembers();
  const channels = useChannels();
  const routing = useRouting();
  if (!routing) return null;
  const names = [...channels.map(({ id, label }) => ({ id, name: label })), ...routing.departments]
    .filter(({ id }) => members.every((one) => isInPool(one, id, routing) === (one.id === member.id)))
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('team.remove.deserted', { count: names.length, names: names.join(', ') })}
    />
  );
}

function HeirWarning({ heir, adding }: { heir: Member; adding: number }): ReactNode {
  const carried = useWorkload().carried.get(heir.id);
  const name = heir.display_name;
  if (heir.availability === 'off')
    return <Banner tone="warning" message={t('team.remove.heirOff', { name })} />;
  if (!carried?.limit) return null;
  const total = carried.load + adding;
  if (total <= carried.limit && !isAtLimit(carried)) return null;
  return <Banner tone="warning" message={t('team.remove.heirFull', { name, total, limit: carried.limit })} />;
}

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

  async function chooseHeir({ memberId, carried }: Choice): Promise<void> {
    if (memberId !== null && !(await agreesToGive(memberId, held?.waiting_chats ?? 0, carried))) return;
    setHeirId(memberId);
    setChoosing(false);
  }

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
        <XStack gap={SPACE.small} alignItems="stretch">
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
          <XStack gap={SPACE.tiny} alignItems="stretch">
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
          {heir && <HeirWarning heir={heir} adding={held.waiting_chats} />}
        </>
      )}
      {held && held.scheduled_messages > 0 && (
        <Banner tone="warning" message={t('team.remove.scheduled', { count: held.scheduled_messages })} />
      )}
      {!removing && <DesertedPools member={member} />}
      {failure !== undefined && <Banner tone="danger" message={errorText(failure)} />}
      {choosing && (
        <PersonSheet
          title={t('team.remove.destination')}
          currentId={heirId}
          offers={(id) => id !== member.id}
          nobody={{ label: t('team.remove.queue'), hint: t('team.remove.queueHint') }}
          onChoose={chooseHeir}
          onClose={() => setChoosing(false)}
        />
      )}
    </Sheet>
  );
}
