// Assigning one chat or a selection of them.
import { type Conversation, handOverNeedsReply } from '@team-inbox/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import type { BulkResult } from '../../client/chatActions';
import { departmentName, isMe, nameOf } from '../../hooks/assignment/names';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { useChat, useIsAdmin, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { store } from '../../services/client';
import { confirm } from '../../services/confirm';
import { shownChat } from '../../stores/views';
import { SPACE } from '../../theme';
import { Icon, SwitchRow, Text, XStack } from '../ui';
import { moveAgreed, moveManyAgreed } from './assignWithUndo';
import { BulkResultsSheet } from './BulkResultsSheet';
import { type Choice, PersonSheet } from './PersonSheet';
import { agreesToMove } from './questions';

interface Closing {
  onClose: () => void;
  onAssigned?: () => void;
  /** One chat went to someone else, or to the queue. */
  onHandedOn?: (seen: Conversation) => void;
}

interface AssignSheetProps extends Closing {
  conversationIds: readonly string[];
  /** The chats as they were when their rows were ticked. Default: as they are when the sheet opens. */
  ticked?: readonly Conversation[];
}

const RELEASE = { label: t('assignment.sheet.release'), hint: t('assignment.sheet.releaseHint') };

export function AssignSheet({ conversationIds, ticked, ...closing }: AssignSheetProps): ReactNode {
  const [seen] = useState(
    () => ticked ?? conversationIds.flatMap((id) => shownChat(store.getState(), id) ?? []),
  );
  const [first] = seen;
  if (!first) return null;
  return seen.length === 1 ? (
    <AssignOne {...closing} seen={first} />
  ) : (
    <AssignMany {...closing} seen={seen} />
  );
}

function whereText({ assignee_id, department_id }: Conversation): string {
  const person = isMe(assignee_id) ? t('assignment.sentence.you') : assignee_id && nameOf(assignee_id);
  const department = department_id && departmentName(department_id);
  if (person && department) return t('assignment.sheet.withBoth', { person, department });
  const name = person ?? department;
  return name ? t('assignment.sheet.with', { name }) : t('assignment.sheet.unassigned');
}

/** One line whatever it says, so that news of a move does not shift the rows beneath it. */
function Whereabouts({ chat, hasMoved }: { chat: Conversation; hasMoved: boolean }): ReactNode {
  return (
    <XStack testID="whereabouts" role="status" aria-live="polite" gap={SPACE.snug}>
      {hasMoved && <Icon icon={TriangleAlert} size={14} color="warning" />}
      <Text
        grow
        variant="small"
        numberOfLines={1}
        weight={hasMoved ? 600 : 400}
        color={hasMoved ? 'warning' : 'muted'}
      >
        {t(hasMoved ? 'assignment.sheet.justMoved' : 'assignment.sheet.now', { where: whereText(chat) })}
      </Text>
    </XStack>
  );
}

function agreesDespiteMove(chat: Conversation): Promise<boolean> {
  return confirm({
    title: t('assignment.sheet.movedTitle', { where: whereText(chat) }),
    message: t('assignment.sheet.movedMessage'),
    confirmLabel: t('assignment.sheet.movedConfirm'),
  });
}

function AssignOne({ seen, onClose, onAssigned, onHandedOn }: Closing & { seen: Conversation }): ReactNode {
  const live = useChat(seen.id);
  const myId = useMyId();
  const isAdmin = useIsAdmin();
  const departments = useDepartments();
  const [sending, setSending] = useState<Conversation | null>(null);
  const [needsReply, setNeedsReply] = useState<boolean>();
  // While a move is on its way, the sheet keeps showing the chat as it was.
  const chat = sending ?? live;
  if (!chat) return null;
  const { assignee_id: holderId, department_id, waiting_since } = chat;
  const hasMoved = chat.assignment_version !== seen.assignment_version;
  const mayPassOn = ({ assignee_id }: Conversation) =>
    isAdmin || assignee_id === null || assignee_id === myId;

  const choose = async ({ memberId, carried, ...options }: Choice): Promise<void> => {
    // Taking over has a question of its own, which names the new holder.
    const isTakeOver = memberId === myId && holderId !== null && !chat.queued;
    if (hasMoved && !isTakeOver && !(await agreesDespiteMove(chat))) return;
    if (!(await agreesToMove([chat], memberId, carried))) return;
    // A refusal must not lose the note, so with one the sheet waits for the answer.
    if (options.note) setSending(chat);
    else onClose();
    const moved = await moveAgreed(chat, memberId, { ...options, needsReply });
    setSending(null);
    if (!moved) return;
    if (options.note) onClose();
    onAssigned?.();
    if (memberId !== myId) onHandedOn?.(seen);
  };

  const needsReplySwitch = (note: string | undefined): ReactNode => {
    const isOn = waiting_since !== null || (needsReply ?? handOverNeedsReply(chat, note, Date.now()));
    return (
      <SwitchRow
        label={t('assignment.needsReply.label')}
        hint={t(`assignment.needsReply.${waiting_since ? 'already' : isOn ? 'on' : 'off'}`)}
        value={isOn}
        disabled={waiting_since !== null}
        onChange={setNeedsReply}
      />
    );
  };
  // Chosen by how the chat was at first, so that the sheet keeps its height.
  const remark = mayPassOn(seen)
    ? seen.waiting_since && t('assignment.needsReply.stays')
    : t('assignment.sheet.onlyTakeOver');
  const remarkLine = (): ReactNode => (
    <Text variant="small" color="muted" center>
      {remark}
    </Text>
  );
  const destinations = mayPassOn(chat)
    ? {
        nobody: holderId === null ? undefined : RELEASE,
        departments: { all: departments, currentId: department_id, mayLeave: department_id !== null },
      }
    : { offers: (id: string) => id === myId || id === holderId };

  return (
    <PersonSheet
      {...destinations}
      withNote
      title={t('assignment.sheet.titleNamed', { name: seen.contact.name })}
      notice={<Whereabouts chat={chat} hasMoved={hasMoved} />}
      footer={remark ? remarkLine : needsReplySwitch}
      currentId={holderId}
      onChoose={(choice) => (mayPassOn(chat) || choice.memberId === myId ? choose(choice) : onClose())}
      onClose={onClose}
    />
  );
}

function AssignMany({ seen, onClose, onAssigned }: Closing & { seen: readonly Conversation[] }): ReactNode {
  const departments = useDepartments();
  const [results, setResults] = useState<BulkResult[]>();

  function finish(): void {
    onClose();
    onAssigned?.();
  }

  async function choose({ memberId, carried, ...options }: Choice): Promise<void> {
    if (!(await agreesToMove(seen, memberId, carried))) return;
    const answer = await moveManyAgreed(seen, memberId, options);
    if (answer?.some((result) => result.error)) setResults(answer);
    else if (answer) finish();
  }

  if (results) return <BulkResultsSheet results={results} onClose={finish} />;
  return (
    <PersonSheet
      withNote
      title={t('assignment.sheet.titleMany', { count: seen.length })}
      nobody={RELEASE}
      departments={{ all: departments, mayLeave: seen.some((chat) => chat.department_id) }}
      onChoose={choose}
      onClose={onClose}
    />
  );
}
