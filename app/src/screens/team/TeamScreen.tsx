// Everyone in the workspace, with their role and availability.
import type { Member } from '@team-inbox/contract';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { MemberAvatar } from '../../components/assignment/MemberAvatar';
import { MemberSheet } from '../../components/assignment/MemberSheet';
import { availabilityText } from '../../components/assignment/memberFacts';
import { RemovalProgress } from '../../components/RemovalProgress';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  Text,
  YStack,
} from '../../components/ui';
import { useDirectoryLoaded, useMembers, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { formatNumber } from '../../utils/format';
import { filterByWords } from '../../utils/search';
import { InviteSheet } from './InviteSheet';

const standingOf = (member: Member): string =>
  member.status === 'invited' ? t('team.invited') : availabilityText(member);

function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  const isMe = useMyId() === member.id;
  const { display_name: name, role } = member;
  return (
    <ListRow
      card
      testID="member-row"
      leading={<MemberAvatar member={member} size={40} />}
      title={isMe ? t('team.you', { name }) : name}
      trailing={<Badge tone={role === 'agent' ? 'neutral' : 'accent'} label={t(`common.role.${role}`)} />}
      onPress={onPress}
    >
      <Text variant="small" color="muted" numberOfLines={2}>
        {`${standingOf(member)} · ${member.email}`}
      </Text>
    </ListRow>
  );
}

export function TeamScreen(): ReactNode {
  const members = useMembers();
  const loaded = useDirectoryLoaded();
  const [typed, setTyped] = useState('');
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const items = filterByWords(members, typed, ({ display_name, email, role, status }) =>
    [display_name, email, t(`common.role.${role}`), status === 'invited' ? t('team.invited') : ''].join(' '),
  );
  return (
    <Screen
      title={t('common.screens.Team')}
      subtitle={
        loaded ? t('team.count', { count: members.length, number: formatNumber(members.length) }) : undefined
      }
      actions={
        <Button
          kind="plain"
          icon={UserPlus}
          label={t('team.invite.open')}
          onPress={() => setInviting(true)}
        />
      }
    >
      <RemovalProgress strip kind="member" />
      <RemovalProgress strip kind="hand_over" />
      <YStack paddingHorizontal={SPACE.large} paddingTop={SPACE.medium} paddingBottom={SPACE.small}>
        <SearchField label={t('assignment.searchPeople')} value={typed} onChangeText={setTyped} />
      </YStack>
      <PagedList
        source={{ items, loading: !loaded }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MemberRow member={item} onPress={() => setOpenId(item.id)} />}
        empty={<EmptyState icon={Search} title={t('common.noMatches')} />}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {openId && <MemberSheet memberId={openId} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
