// What becomes of the waiting chats of someone who goes off or signs out. It is asked first, or routing would be quicker.
import type { LeavingChoice, Member } from '@team-inbox/contract';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { nameOf } from '../../hooks/assignment/names';
import { useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { Button, Icon, ListRow, Sheet, YStack } from '../ui';
import { type Choice, PersonSheet } from './PersonSheet';
import { agreesToGive } from './questions';

const WAYS = { cover: Users, give: UserPlus, unassign: Inbox, keep: Lock };
type Way = keyof typeof WAYS;

interface LeavingSheetProps {
  member: Member;
  /** How many of their chats need a reply. */
  count: number;
  confirmLabel: string;
  onConfirm: (choice: LeavingChoice) => Promise<void>;
  onClose: () => void;
}

export function LeavingSheet({
  member,
  count,
  confirmLabel,
  onConfirm,
  onClose,
}: LeavingSheetProps): ReactNode {
  const isMine = useMyId() === member.id;
  const [way, setWay] = useState<Way>('cover');
  const [heirId, setHeirId] = useState<string | null>(null);
  const [choosingHeir, setChoosingHeir] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const name = isMine ? t('assignment.sentence.you') : member.display_name;
  const choices: Record<Way, LeavingChoice> = {
    cover: { keep_chats: false },
    give: { hand_over_to: heirId },
    unassign: { hand_over_to: null },
    keep: { keep_chats: true },
  };

  async function chooseHeir({ memberId, carried }: Choice): Promise<void> {
    if (memberId === null || !(await agreesToGive(memberId, count, carried))) return;
    setHeirId(memberId);
    setWay('give');
    setChoosingHeir(false);
  }

  function leave(): void {
    setLeaving(true);
    void onConfirm(choices[way]).finally(() => setLeaving(false));
  }

  return (
    <Sheet
      body="rows"
      title={t('assignment.leaving.title', { count, name })}
      footer={<Button large label={confirmLabel} loading={leaving} onPress={leave} />}
      onClose={onClose}
    >
      {(Object.keys(WAYS) as Way[]).map((one) => (
        <ListRow
          key={one}
          role="radio"
          aria-checked={one === way}
          selected={one === way}
          icon={WAYS[one]}
          title={
            one === 'give' && way === 'give'
              ? t('assignment.leaving.giveTo', { name: nameOf(heirId) })
              : t(`assignment.leaving.${one}`)
          }
          subtitle={t(`assignment.leaving.${one}Hint`, { name })}
          trailing={<YStack width={20}>{one === way && <Icon icon={Check} color="accent" />}</YStack>}
          onPress={() => (one === 'give' ? setChoosingHeir(true) : setWay(one))}
        />
      ))}
      {choosingHeir && (
        <PersonSheet
          title={t('assignment.leaving.who', { count })}
          currentId={way === 'give' ? heirId : undefined}
          offers={(id) => id !== member.id}
          onChoose={chooseHeir}
          onClose={() => setChoosingHeir(false)}
        />
      )}
    </Sheet>
  );
}
