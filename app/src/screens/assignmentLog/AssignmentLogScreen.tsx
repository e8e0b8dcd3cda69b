// Every move in the workspace, newest first, for admins.
import { type Assignment, api, type CallResult, LIMITS } from '@team-inbox/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { moveText } from '../../components/assignment/assignmentSentence';
import { daysQuery } from '../../components/assignment/DaysSheet';
import { MoveDetails } from '../../components/assignment/MoveDetails';
import { ExportButton } from '../../components/ExportButton';
import { EmptyState, ListRow, PagedList, Screen, SearchField, Text, YStack } from '../../components/ui';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { useChannel, useMembersById, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { navigate, openChatOnTop } from '../../services/navigate';
import { SPACE } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { type LogFilter, LogFilters } from './LogFilters';

function openSubject({ conversation_id, contact_id }: Assignment): void {
  if (conversation_id) openChatOnTop(conversation_id);
  else if (contact_id) navigate('Contact', { contactId: contact_id });
}

function LogRow({ move }: { move: CallResult<typeof api.listAssignments>['items'][number] }): ReactNode {
  const members = useMembersById();
  const myId = useMyId();
  const departments = useDepartments();
  const channel = useChannel(move.channel_id);
  const department = departments.find(({ id }) => id === move.department_id);
  return (
    <ListRow card testID="log-row" title={move.contact_name} onPress={() => openSubject(move)}>
      <Text variant="small">{moveText(move, members, myId, departments)}</Text>
      <MoveDetails assignment={move} />
      <Text variant="caption" color="muted">
        {[formatDateTime(move.at), channel?.label, department?.name].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}

export function AssignmentLogScreen(): ReactNode {
  const [filter, setFilter] = useState<LogFilter>({});
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed.trim()) || undefined;
  const { person, department, reason, date } = filter;
  const query = { q, member_id: person, department_id: department, reason, ...(date && daysQuery(date)) };
  const log = usePagedCall(
    api.listAssignments,
    { query },
    { refetchOn: ['assignment.created', 'contact.deleted'], throttleMs: 3000, keepPrevious: true },
  );
  function clear(): void {
    setFilter({});
    setTyped('');
  }
  const empty =
    q || person || department || reason || date
      ? {
          title: t('assignmentLog.noMatches'),
          action: { label: t('assignmentLog.clearFilters'), onPress: clear },
        }
      : { title: t('assignmentLog.emptyTitle'), message: t('assignmentLog.empty') };
  return (
    <Screen
      title={t('common.screens.AssignmentLog')}
      actions={<ExportButton name="assignment-log" route={api.listAssignments} query={query} />}
    >
      <YStack paddingHorizontal={SPACE.large} paddingTop={SPACE.medium}>
        <SearchField
          label={t('assignmentLog.search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={LIMITS.searchChars}
        />
      </YStack>
      <LogFilters filter={filter} onChange={setFilter} />
      <PagedList
        key={JSON.stringify(query)}
        source={log}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LogRow move={item} />}
        empty={<EmptyState icon={ScrollText} {...empty} />}
      />
    </Screen>
  );
}
