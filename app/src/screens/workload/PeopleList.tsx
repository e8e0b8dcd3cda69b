// Each member's availability, load and oldest wait.
import type { Member } from '@team-inbox/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { MemberAvatar } from '../../components/assignment/MemberAvatar';
import { MemberSheet } from '../../components/assignment/MemberSheet';
import { availabilityText, isAtLimit, loadText } from '../../components/assignment/memberFacts';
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
import { formatDuration } from '../../utils/format';
import { filterByWords } from '../../utils/search';
import { useServing } from './useServing';

const SEARCH_FROM = 20;
const BAR_WIDTH = 48;

/** `busiest` scales the bar of someone who has no limit. */
function LoadBar({ carried, busiest }: { carried: Carried; busiest: number }): ReactNode {
  const share = Math.min(1, carried.load / (carried.limit ?? busiest));
  const { load, limit } = carried;
  return (
    <YStack accessible role="img" aria-label={loadText(carried)} alignItems="flex-end" gap={4}>
      <Text variant="label" weight={600}>
        {limit === null ? load : t('workload.share', { part: load, whole: limit })}
      </Text>
      <YStack width={BAR_WIDTH} height={6} borderRadius={3} overflow="hidden" backgroundColor="track">
        <YStack
          width={BAR_WIDTH * share}
          height={6}
          backgroundColor={isAtLimit(carried) ? 'warning' : 'accent'}
        />
      </YStack>
    </YStack>
  );
}

interface PersonRowProps {
  member: Member;
  carried: Carried | undefined;
  busiest: number;
  serves: boolean;
  onPress: () => void;
}

function PersonRow({ member, carried, busiest, serves, onPress }: PersonRowProps): ReactNode {
  const now = useNow();
  const name = member.display_name;
  return (
    <ListRow
      card
      testID="workload-row"
      leading={<MemberAvatar member={member} size={40} />}
      title={useMyId() === member.id ? t('team.you', { name }) : name}
      subtitle={[availabilityText(member), !serves && t('workload.notInRouting')].filter(Boolean).join(' · ')}
      trailing={carried && <LoadBar carried={carried} busiest={busiest} />}
      onPress={onPress}
    >
      {carried?.oldest_wait_since ? (
        <Text variant="small" weight={500} color={member.availability === 'available' ? 'text' : 'warning'}>
          {t('workload.needReply', {
            count: carried.waiting,
            duration: formatDuration(now - Date.parse(carried.oldest_wait_since)),
          })}
        </Text>
      ) : null}
      {carried?.unreachable && (
        <XStack>
          <Badge tone="danger" icon={BellOff} label={t('workload.unreachable')} />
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
  const busiest = Math.max(1, ...[...carried.values()].map(({ load }) => load));
  return (
    <>
      {(people.length >= SEARCH_FROM || typed !== '') && (
        <YStack paddingHorizontal={16} paddingBottom={8}>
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
            busiest={busiest}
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
