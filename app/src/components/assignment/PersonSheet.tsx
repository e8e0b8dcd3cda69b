// The one picker of people: departments, me, nobody, then colleagues. Its rows stay as they were when it opened.
import { FlashList } from '@shopify/flash-list';
import { type Department, LIMITS, type Member, type Workload } from '@team-inbox/contract';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Inbox from 'lucide-react-native/icons/inbox';
import Network from 'lucide-react-native/icons/network';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type Carried, useWorkload } from '../../hooks/assignment/useWorkload';
import { useMembers, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { confirmDiscard } from '../../services/confirm';
import { haptic } from '../../services/haptics';
import { toast } from '../../services/toast';
import { SPACE, useIsWide } from '../../theme';
import { formatNumber } from '../../utils/format';
import { filterByWords } from '../../utils/search';
import { Button, SearchField, Sheet, Text, TextField, YStack } from '../ui';
import { assignable, namesakesAmong } from './memberFacts';
import { PersonRow, PlaceRow } from './PickerRows';

const SEARCH_FROM = 8;

export interface Choice {
  memberId: string | null;
  /** Null leaves the present one. */
  departmentId?: string | null;
  note?: string;
  carried?: Carried;
}

interface Option {
  kind: 'person' | 'nobody' | 'department' | 'noDepartment';
  id: string;
  /** What a search matches. */
  name: string;
  hasNamesake?: boolean;
}

interface PersonSheetProps {
  title: string;
  /** Shown above the list. Its height must not change by itself. */
  notice?: ReactNode;
  /** Shown below the list, given the note so far. */
  footer?: (note: string | undefined) => ReactNode;
  currentId?: string | null;
  /** Narrows the active members. Those whom it rules out later stay in place, disabled. */
  offers?: (memberId: string) => boolean;
  /** The row that chooses no one. */
  nobody?: { label: string; hint: string };
  /** `mayLeave` adds a row that takes the chat out of its department. */
  departments?: { all: readonly Department[]; currentId?: string | null; mayLeave: boolean };
  withNote?: boolean;
  /** The sheet stays open, with its note, until the caller closes it. */
  onChoose: (choice: Choice) => unknown;
  onClose: () => void;
}

function optionsOf(
  { offers, nobody, departments }: PersonSheetProps,
  members: Member[],
  myId?: string,
): Option[] {
  const namesakes = namesakesAmong(members);
  const options = assignable(members, myId)
    .filter(({ id }) => offers?.(id) ?? true)
    .map(({ id, display_name, email }): Option => {
      return { kind: 'person', id, name: `${display_name} ${email}`, hasNamesake: namesakes.has(id) };
    });
  if (nobody)
    options.splice(options[0]?.id === myId ? 1 : 0, 0, { kind: 'nobody', id: 'nobody', name: nobody.label });
  const places = (departments?.all ?? []).map(({ id, name }): Option => ({ kind: 'department', id, name }));
  if (departments?.mayLeave) places.push({ kind: 'noDepartment', id: 'none', name: t('departments.none') });
  return [...places, ...options];
}

function departmentFacts(departmentId: string, workload: Workload | undefined): string {
  const outlook = workload?.departments.find(({ department_id }) => department_id === departmentId);
  return outlook
    ? t('departments.free', { free: outlook.free, size: outlook.pool_size })
    : t('departments.one');
}

export function PersonSheet(props: PersonSheetProps): ReactNode {
  const members = useMembers();
  // On a first launch the team may arrive after the sheet has opened.
  return <Picker key={String(members.length > 1)} {...props} members={members} />;
}

function Picker({ members, ...props }: PersonSheetProps & { members: Member[] }): ReactNode {
  const { title, notice, footer, currentId, offers, nobody, departments, withNote, onChoose, onClose } =
    props;
  const myId = useMyId();
  const { data: workload, carried } = useWorkload();
  const hasKeyboardRoom = useIsWide();
  const [options] = useState(() => optionsOf(props, members, myId));
  const [typed, setTyped] = useState('');
  const [note, setNote] = useState<string | null>(null);
  const choosing = useRef(false);

  const long = options.length >= SEARCH_FROM;
  const rows = filterByWords(options, typed, ({ name }) => name);
  const written = note?.trim() || undefined;
  const tooLong = (written?.length ?? 0) > LIMITS.handOverNoteChars;

  async function choose(choice: Choice, isCurrent: boolean): Promise<void> {
    if (choosing.current) return;
    haptic(tooLong ? 'error' : 'select');
    if (tooLong) return;
    if (written && isCurrent) return toast.info(t('assignment.note.needsMove'));
    choosing.current = true;
    try {
      await onChoose({ ...choice, note: written, carried: carried.get(choice.memberId ?? '') });
    } finally {
      choosing.current = false;
    }
  }

  async function leave(): Promise<void> {
    if (!written || (await confirmDiscard())) onClose();
  }

  const pressing = (choice: Choice, chosen: boolean) => ({ chosen, onPress: () => choose(choice, chosen) });

  function row({ kind, id, name, hasNamesake = false }: Option): ReactElement {
    const key = long ? undefined : id;
    switch (kind) {
      case 'person':
        return (
          <PersonRow
            key={key}
            {...pressing({ memberId: id }, id === currentId)}
            memberId={id}
            carried={carried.get(id)}
            hasNamesake={hasNamesake}
            disabled={offers?.(id) === false}
          />
        );
      case 'nobody':
        return (
          <PlaceRow
            key={key}
            {...pressing({ memberId: null }, currentId === null && !departments?.currentId)}
            icon={Inbox}
            title={name}
            facts={nobody?.hint ?? t('assignment.sheet.notNow')}
            disabled={!nobody}
          />
        );
      case 'department':
        return (
          <PlaceRow
            key={key}
            {...pressing(
              { memberId: null, departmentId: id },
              currentId === null && id === departments?.currentId,
            )}
            icon={Network}
            title={name}
            facts={departmentFacts(id, workload)}
            disabled={!departments?.all.some((department) => department.id === id)}
          />
        );
      case 'noDepartment':
        return (
          <PlaceRow
            key={key}
            {...pressing({ memberId: currentId ?? null, departmentId: null }, false)}
            icon={CircleSlash}
            title={name}
            facts={t(currentId ? 'departments.leaveHeld' : 'departments.leave')}
            disabled={!departments?.mayLeave}
          />
        );
    }
  }

  const addNote = withNote && note === null && (
    <Button kind="tinted" icon={StickyNote} label={t('assignment.note.add')} onPress={() => setNote('')} />
  );
  const below = (footer || addNote) && (
    <>
      {footer?.(written)}
      {addNote}
    </>
  );
  return (
    <Sheet title={title} body={long ? 'list' : 'rows'} footer={below} onClose={leave}>
      <YStack gap={SPACE.small} paddingHorizontal={SPACE.large} paddingBottom={SPACE.small}>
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
        {long && (
          <SearchField
            label={t('assignment.searchPeople')}
            value={typed}
            onChangeText={setTyped}
            autoFocus={hasKeyboardRoom}
          />
        )}
      </YStack>
      {rows.length === 0 && (
        <Text color="muted" center style={{ padding: SPACE.wide }}>
          {t('common.noMatches')}
        </Text>
      )}
      {long ? (
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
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
