// Every move in the workspace, newest first, for admins.
import { type Assignment, api } from '@team-inbox/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { moveText } from '../../components/assignment/assignmentSentence';
import { MoveDetails } from '../../components/assignment/MoveDetails';
import { EmptyState, ListRow, PagedList, Screen, Text } from '../../components/ui';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { useMembersById, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { navigate, openChat } from '../../services/navigate';
import { formatDateTime } from '../../utils/format';
import { daysQuery } from './DaysSheet';
import { type LogFilter, LogFilters } from './LogFilters';

function openSubject({ conversation_id, contact_id }: Assignment): void {
  if (conversation_id) openChat(conversation_id);
  else if (contact_id) navigate('Contact', { contactId: contact_id });
}

function LogRow({ move }: { move: Assignment & { contact_name: string } }): ReactNode {
  const members = useMembersById();
  const myId = useMyId();
  return (
    <ListRow card testID="log-row" title={move.contact_name} onPress={() => openSubject(move)}>
      <Text variant="small">{moveText(move, members, myId)}</Text>
      <MoveDetails assignment={move} />
      <Text variant="caption" color="muted">
        {formatDateTime(move.at)}
      </Text>
    </ListRow>
  );
}

export function AssignmentLogScreen(): ReactNode {
  const [filter, setFilter] = useState<LogFilter>({});
  const { person, reason, date } = filter;
  const query = { member_id: person, reason, ...(date && daysQuery(date)) };
  const log = usePagedCall(
    api.listAssignments,
    { query },
    { refetchOn: ['assignment.created', 'contact.deleted'], throttleMs: 3000 },
  );
  const empty =
    person || reason || date
      ? {
          title: t('assignmentLog.noMatches'),
          action: { label: t('assignmentLog.clearFilters'), onPress: () => setFilter({}) },
        }
      : { title: t('assignmentLog.emptyTitle'), message: t('assignmentLog.empty') };
  return (
    <Screen title={t('common.screens.AssignmentLog')}>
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
