// Each member's availability, load and oldest wait.
import type { Member } from '@team-inbox/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { MemberAvatar } from '../../components/assignment/MemberAvatar';
import { MemberSheet } from '../../components/assignment/MemberSheet';
import { availabilityText, isAtLimit } from '../../components/assignment/memberFacts';
import {
  Badge,
  EmptyState,
  ListRow,
  PagedList,
  SearchField,
  Text,
  XStack,
  YStack,
} from '../../components/ui';
import type { Carried } from '../../hooks/assignment/useWorkload';
import { useNow } from '../../hooks/inbox/useNow';
import { useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { formatDuration, formatNumber } from '../../utils/format';
import { filterByWords } from '../../utils/search';
import { Figure } from './Figure';
import { useServing } from './useServing';

const SEARCH_FROM = 20;

function Figures({ carried, name }: { carried: Carried; name: string }): ReactNode {
  const { member_id: assignee, waiting, load, limit } = carried;
  return (
    <>
      <Figure
        value={formatNumber(waiting)}
        label={t('workload.waitingLabel')}
        owner={name}
        chats={{ assignee, needs_reply: true, sort: 'waiting' }}
      />
      <Figure
        value={limit === null ? formatNumber(load) : t('workload.share', { part: load, whole: limit })}
        label={t(isAtLimit(carried) ? 'assignment.atLimit' : 'workload.active')}
        owner={name}
        warns={isAtLimit(carried)}
        chats={{ assignee, is_load: true }}
      />
    </>
  );
}

interface PersonRowProps {
  member: Member;
  carried: Carried | undefined;
  serves: boolean;
  onPress: () => void;
}

function PersonRow({ member, carried, serves, onPress }: PersonRowProps): ReactNode {
  const now = useNow();
  const name = member.display_name;
  return (
    <ListRow
      card
      testID="workload-row"
      leading={<MemberAvatar member={member} size={40} />}
      title={useMyId() === member.id ? t('team.you', { name }) : name}
      subtitle={[availabilityText(member), !serves && t('workload.notInRouting')].filter(Boolean).join(' · ')}
      actions={carried && <Figures carried={carried} name={name} />}
      onPress={onPress}
    >
      {carried?.oldest_wait_since ? (
        <Text variant="small" weight={500} color={member.availability === 'available' ? 'text' : 'warning'}>
          {t('workload.longest', {
            duration: formatDuration(now - Date.parse(carried.oldest_wait_since)),
          })}
        </Text>
      ) : null}
      {member.not_responding && (
        <XStack>
          <Badge tone="warning" label={t('assignment.notResponding')} />
        </XStack>
      )}
      {carried?.unreachable && (
        <XStack>
          <Badge
            tone={carried.mail_works ? 'warning' : 'danger'}
            icon={BellOff}
            label={t(carried.mail_works ? 'workload.mailOnly' : 'workload.unreachable')}
          />
        </XStack>
      )}
    </ListRow>
  );
}

export function PeopleList({ carried }: { carried: ReadonlyMap<string, Carried> }): ReactNode {
  const { serving, others } = useServing();
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState<string | null>(null);
  const people = [...serving, ...others];
  return (
    <>
      {(people.length >= SEARCH_FROM || typed !== '') && (
        <YStack paddingHorizontal={SPACE.large} paddingBottom={SPACE.small}>
          <SearchField label={t('assignment.searchPeople')} value={typed} onChangeText={setTyped} />
        </YStack>
      )}
      <PagedList
        source={{ items: filterByWords(people, typed, (member) => member.display_name) }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PersonRow
            member={item}
            carried={carried.get(item.id)}
            serves={!others.includes(item)}
            onPress={() => setOpenId(item.id)}
          />
        )}
        empty={<EmptyState icon={Search} title={t('common.noMatches')} />}
      />
      {openId && <MemberSheet memberId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
