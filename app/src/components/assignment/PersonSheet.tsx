// Choosing who gets something: me first, each with their availability and load, or nobody.
import { FlashList } from '@shopify/flash-list';
import { LIMITS, type Member } from '@team-inbox/contract';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { type Carried, useWorkload } from '../../hooks/assignment/useWorkload';
import { useMembers, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { confirmDiscard } from '../../services/confirm';
import { haptic } from '../../services/haptics';
import { toast } from '../../services/toast';
import { useIsWide } from '../../theme';
import { formatNumber } from '../../utils/format';
import { filterByWords } from '../../utils/search';
import { Badge, Button, Icon, ListRow, SearchField, Sheet, Text, TextField, YStack } from '../ui';
import { MemberAvatar } from './MemberAvatar';
import { assignable, availabilityText, isAtLimit, loadText } from './memberFacts';

const SEARCH_FROM = 7;

export interface Choice {
  memberId: string | null;
  note?: string;
  carried?: Carried;
}

interface PersonSheetProps {
  title: string;
  /** Shown above the list. */
  notice?: ReactNode;
  footer?: ReactNode;
  currentId?: string | null;
  /** Narrows the active members. */
  offers?: (member: Member) => boolean;
  /** The row that chooses no one. */
  nobody?: { label: string; hint: string };
  withNote?: boolean;
  /** The sheet stays open, with its note, until the caller closes it. */
  onChoose: (choice: Choice) => unknown;
  onClose: () => void;
}

export function PersonSheet(props: PersonSheetProps): ReactNode {
  const { title, notice, footer, currentId, offers, nobody, withNote, onChoose, onClose } = props;
  const myId = useMyId();
  const members = useMembers();
  const { carried } = useWorkload();
  const hasKeyboardRoom = useIsWide();
  const [typed, setTyped] = useState('');
  const [note, setNote] = useState<string | null>(null);
  const choosing = useRef(false);

  const everyone = useMemo(() => assignable(members, myId), [members, myId]);
  const people = offers ? everyone.filter(offers) : everyone;
  const long = people.length >= SEARCH_FROM;
  const found = filterByWords(people, typed, (member) => `${member.display_name} ${member.email}`);
  const afterMe = found[0]?.id === myId ? 1 : 0;
  const rows =
    nobody && !typed ? [...found.slice(0, afterMe), 'nobody' as const, ...found.slice(afterMe)] : found;
  const written = note?.trim() || undefined;
  const tooLong = (written?.length ?? 0) > LIMITS.handOverNoteChars;

  async function choose(memberId: string | null): Promise<void> {
    if (choosing.current) return;
    haptic(tooLong ? 'error' : 'select');
    if (tooLong) return;
    if (written && memberId === currentId) return toast.info(t('assignment.note.needsMove'));
    choosing.current = true;
    try {
      await onChoose({ memberId, note: written, carried: carried.get(memberId ?? '') });
    } finally {
      choosing.current = false;
    }
  }

  async function leave(): Promise<void> {
    if (!written || (await confirmDiscard())) onClose();
  }

  function row(person: Member | 'nobody'): ReactElement {
    const id = person === 'nobody' ? null : person.id;
    const load = carried.get(id ?? '');
    const chosen = id === currentId;
    const look =
      person === 'nobody'
        ? {
            title: nobody?.label ?? '',
            subtitle: nobody?.hint,
            leading: (
              <YStack padding={8} borderRadius={18} backgroundColor="track">
                <Icon icon={Inbox} size={20} />
              </YStack>
            ),
          }
        : {
            title: id === myId ? t('assignment.me') : person.display_name,
            subtitle: [availabilityText(person), load && loadText(load)].filter(Boolean).join(' · '),
            leading: <MemberAvatar member={person} />,
          };
    return (
      <ListRow
        key={long ? undefined : id}
        {...look}
        role="radio"
        aria-checked={chosen}
        selected={chosen}
        trailing={
          <>
            {load && isAtLimit(load) && <Badge tone="warning" label={t('assignment.atLimit')} />}
            {chosen && <Icon icon={Check} color="accent" />}
          </>
        }
        onPress={() => choose(id)}
      />
    );
  }

  const addNote = withNote && note === null && (
    <Button kind="tinted" icon={StickyNote} label={t('assignment.note.add')} onPress={() => setNote('')} />
  );
  return (
    <Sheet title={title} body={long ? 'list' : 'rows'} footer={footer ?? addNote} onClose={leave}>
      <YStack gap={8} paddingHorizontal={16} paddingBottom={8}>
        {notice}
        {note !== null && (
          <TextField
            autoFocus
            multiline
            label={t('assignment.note.label')}
            hint={t('assignment.note.hint')}
            error={
              tooLong
                ? t('assignment.note.tooLong', { max: formatNumber(LIMITS.handOverNoteChars) })
                : undefined
            }
            value={note}
            onChangeText={setNote}
            style={{ minHeight: 72, maxHeight: 120 }}
          />
        )}
        {(long || typed !== '') && (
          <SearchField
            label={t('assignment.searchPeople')}
            value={typed}
            onChangeText={setTyped}
            autoFocus={hasKeyboardRoom}
          />
        )}
      </YStack>
      {rows.length === 0 && (
        <Text color="muted" center style={{ padding: 24 }}>
          {t('common.noMatches')}
        </Text>
      )}
      {long ? (
        <FlashList<Member | 'nobody'>
          data={rows}
          keyExtractor={(person) => (person === 'nobody' ? person : person.id)}
          renderItem={({ item }) => row(item)}
          // Only the rows in view, so that the sheet opens sooner.
          drawDistance={60}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        rows.map(row)
      )}
    </Sheet>
  );
}
