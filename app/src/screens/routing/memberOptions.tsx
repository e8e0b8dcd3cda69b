// Members as rows to tick, for a channel's pool or a department.
import type { Member } from '@team-inbox/contract';
import { MemberAvatar } from '../../components/assignment/MemberAvatar';
import { namesakesAmong } from '../../components/assignment/memberFacts';
import type { PickerOption } from '../../components/ui';
import { t } from '../../locales';

export function memberOptions(members: readonly Member[], firstIds: readonly string[]): PickerOption[] {
  const namesakes = namesakesAmong(members);
  return [...members]
    .sort((a, b) => Number(firstIds.includes(b.id)) - Number(firstIds.includes(a.id)))
    .map((member) => {
      const standing = member.status === 'invited' ? t('team.invited') : t(`common.role.${member.role}`);
      return {
        value: member.id,
        label: member.display_name,
        hint: namesakes.has(member.id) ? `${standing} · ${member.email}` : standing,
        leading: <MemberAvatar member={member} />,
      };
    });
}
