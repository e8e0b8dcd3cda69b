// What can be done to a member, as far as the viewer's role allows. Team and Workload both open it.
import { api, chatLimitField, isAdmin, type Member, mayManage } from '@team-inbox/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { showChats } from '../../hooks/inbox/useInboxFilter';
import { useMe, useMember, useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import { ShiftsSheet } from '../hours/ShiftsSheet';
import { weekText } from '../hours/weeks';
import { ListRow, Sheet } from '../ui';
import { AvailabilitySheet } from './AvailabilitySheet';
import { MemberAvatar } from './MemberAvatar';
import { availabilityText } from './memberFacts';
import { NumberSheet } from './NumberSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';

const LIMIT_PRESETS = [3, 5, 15].map((value) => ({ value, label: String(value) }));

const otherRole = ({ role }: Member): 'admin' | 'agent' => (role === 'agent' ? 'admin' : 'agent');

async function changeRole(member: Member): Promise<void> {
  const role = otherRole(member);
  const name = member.display_name;
  const agreed = await confirm({
    title: t(`team.role.title.${role}`, { name }),
    message: t(`team.role.message.${role}`),
    confirmLabel: t(`team.role.make.${role}`),
  });
  if (!agreed) return;
  await call(api.updateMember, { params: { id: member.id }, body: { role } });
  toast.success(t(`team.role.done.${role}`, { name }));
}

async function repeatInvitation({ email, role }: Member): Promise<void> {
  await call(api.inviteMember, { body: { email, role: role === 'agent' ? role : 'admin' } });
  toast.success(t('team.invite.sent', { email }));
}

async function cancelInvitation({ id, email }: Member): Promise<void> {
  const agreed = await confirm({
    title: t('team.invite.cancelTitle', { email }),
    message: t('team.invite.cancelMessage'),
    confirmLabel: t('team.invite.cancelConfirm'),
    cancelLabel: t('common.keep'),
    destructive: true,
  });
  if (!agreed) return;
  await call(api.removeMember, { params: { id }, body: {} });
  toast.success(t('team.invite.cancelled'));
}

export function MemberSheet({ memberId, onClose }: { memberId: string; onClose: () => void }): ReactNode {
  const me = useMe();
  const member = useMember(memberId);
  const teamLimit = useRouting()?.limit ?? null;
  const [step, setStep] = useState<'availability' | 'shifts' | 'limit' | 'remove' | null>(null);
  if (!me || !member) return null;
  const name = member.display_name;
  const active = member.status === 'active';
  const manages = mayManage(me, member);
  const sameAsTeam = teamLimit === null ? t('team.limit.none') : t('team.limit.teams', { limit: teamLimit });

  const closeAnd = (act: (member: Member) => Promise<void>) => (): void => {
    onClose();
    act(member).catch(toast.failure);
  };

  const showOpenChats = (): void => {
    onClose();
    showChats({ assignee: memberId });
  };

  if (step === 'availability') return <AvailabilitySheet memberId={memberId} onClose={onClose} />;
  if (step === 'shifts') return <ShiftsSheet member={member} onClose={onClose} />;
  if (step === 'remove') return <RemoveMemberSheet member={member} onClose={onClose} />;
  if (step === 'limit') {
    return (
      <NumberSheet
        title={t('team.limit.titleOf', { name })}
        label={t('routing.limit.label')}
        hint={t('team.limit.hint')}
        rule={chatLimitField}
        value={member.chat_limit}
        presets={LIMIT_PRESETS}
        noneLabel={sameAsTeam}
        onSave={(chat_limit) => call(api.updateMember, { params: { id: memberId }, body: { chat_limit } })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet body="rows" title={name} onClose={onClose}>
      <ListRow
        leading={<MemberAvatar member={member} />}
        title={member.email}
        subtitle={t(`common.role.${member.role}`)}
      />
      {active && <ListRow icon={Inbox} title={t('team.showChats')} onPress={showOpenChats} />}
      {active && (isAdmin(me) || memberId === me.id) && (
        <>
          <ListRow
            chevron
            icon={Clock}
            title={t('team.availability')}
            subtitle={availabilityText(member)}
            onPress={() => setStep('availability')}
          />
          <ListRow
            chevron
            icon={CalendarClock}
            title={t('hours.shifts.title')}
            subtitle={member.shifts ? weekText(member.shifts) : t('hours.shifts.none')}
            onPress={() => setStep('shifts')}
          />
        </>
      )}
      {isAdmin(me) && (
        <ListRow
          chevron
          icon={Gauge}
          title={t('team.limit.title')}
          subtitle={
            member.chat_limit === null ? sameAsTeam : t('routing.limit.value', { count: member.chat_limit })
          }
          onPress={() => setStep('limit')}
        />
      )}
      {manages && !active && (
        <ListRow icon={Mail} title={t('team.invite.repeat')} onPress={closeAnd(repeatInvitation)} />
      )}
      {manages && (
        <ListRow
          icon={Shield}
          title={t(`team.role.make.${otherRole(member)}`)}
          onPress={closeAnd(changeRole)}
        />
      )}
      {manages && (
        <ListRow
          destructive
          icon={UserMinus}
          title={t(active ? 'team.remove.open' : 'team.invite.cancel')}
          onPress={active ? () => setStep('remove') : closeAnd(cancelInvitation)}
        />
      )}
    </Sheet>
  );
}
