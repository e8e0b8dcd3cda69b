// The pill that a member writes in, with its toolbar and notices. Typing redraws nothing outside it.
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useBrowserInput } from '../../hooks/chat/useBrowserInput';
import { type ComposerOptions, type ComposerState, useComposer } from '../../hooks/chat/useComposer';
import { useSuggestions } from '../../hooks/chat/useSuggestions';
import { t } from '../../locales';
import { RADIUS, SPACE, TARGET, usePalette } from '../../theme';
import { Shortcuts } from '../keys/Shortcuts';
import { BareInput, ErrorText, Icon, IconButton, Tappable } from '../ui';
import { ComposerSheets } from './ComposerSheets';
import { Notices } from './Notices';
import { RecorderBar } from './RecorderBar';
import { StagedChips } from './StagedChips';
import { SuggestionList } from './SuggestionList';
import type { ComposerSheet } from './sheetProps';
import { Toolbar } from './Toolbar';

function placeholderOf({ mode, staged }: ComposerState): string {
  if (mode === 'note') return t('chat.composer.notePlaceholder');
  if (mode === 'closed') return t('chat.composer.closedPlaceholder');
  return t(
    staged.files.some(({ kind }) => kind !== 'audio') ? 'chat.composer.caption' : 'chat.composer.placeholder',
  );
}

function SendButton({
  composer: { mode, sendAt, canSend, send, input },
}: {
  composer: ComposerState;
}): ReactNode {
  const palette = usePalette();
  const later = mode === 'reply' && sendAt !== null;
  const label = t(`chat.composer.${mode === 'note' ? 'addNote' : later ? 'sendLater' : 'send'}`);
  function press(): void {
    void send();
    if (Platform.OS === 'web') input.current?.focus();
  }
  return (
    <Tappable
      aria-label={label}
      tooltip={label}
      feedback="dim"
      disabled={!canSend}
      onPress={press}
      style={styles.sendTarget}
    >
      <View style={[styles.send, { backgroundColor: palette.send }]}>
        <Icon icon={later ? CalendarClock : ArrowUp} size={18} color="onSend" />
      </View>
    </Tappable>
  );
}

/** Scrolls where it would leave the thread no room, and then shows its end: what goes with the message. */
function Tray({ children }: { children: ReactNode }): ReactNode {
  const tray = useRef<ScrollView>(null);
  const showEnd = () => tray.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={tray}
      onLayout={showEnd}
      onContentSizeChange={showEnd}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: SPACE.tiny }}
    >
      {children}
    </ScrollView>
  );
}

interface PillProps {
  composer: ComposerState;
  hidden: boolean;
  onAttach(): void;
  onRecord(): void;
}

function Pill({ composer, hidden, onAttach, onRecord }: PillProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const { mode, draft } = composer;
  // A draft from before the window closed can still be copied, changed or cleared.
  const locked = mode === 'closed' && draft.text === '';
  const fill = ({ note: 'note', closed: 'bubble', reply: 'card' } as const)[mode];
  const border =
    mode === 'closed' ? 'divider' : mode === 'note' ? 'noteLabel' : focused ? 'accent' : 'inputBorder';
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        hidden && { display: 'none' },
      ]}
    >
      {mode !== 'note' && (
        <IconButton
          icon={Plus}
          label={t('chat.composer.attach')}
          disabled={mode === 'closed'}
          loading={composer.staged.preparing}
          onPress={onAttach}
        />
      )}
      <BareInput
        ref={composer.input}
        multiline
        {...(Platform.OS === 'web' && { rows: 1 })}
        aria-label={t(mode === 'note' ? 'chat.composer.note' : 'chat.composer.message')}
        aria-invalid={Boolean(composer.problem)}
        placeholder={placeholderOf(composer)}
        // Not disabled: it would lose the focus, and the next letters typed would act as shortcuts.
        editable={!locked}
        value={draft.text}
        onChangeText={composer.type}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, mode === 'note' && { paddingLeft: SPACE.large }]}
      />
      {mode === 'reply' && draft.text === '' && (
        <IconButton icon={Mic} color="muted" label={t('chat.voice.record')} onPress={onRecord} />
      )}
      <SendButton composer={composer} />
    </View>
  );
}

export const Composer = memo(function Composer(options: ComposerOptions): ReactNode {
  const composer = useComposer(options);
  const suggestions = useSuggestions(composer);
  const [sheet, setSheet] = useState<ComposerSheet | null>(null);
  const [recording, setRecording] = useState(false);
  useBrowserInput(composer, suggestions);
  return (
    <View testID="composer" style={styles.composer}>
      <SuggestionList suggestions={suggestions} />
      <Tray>
        <Notices composer={composer} onTemplates={() => setSheet('templates')} />
        {composer.mode !== 'note' && <StagedChips staged={composer.staged} />}
      </Tray>
      <ErrorText>{composer.problem}</ErrorText>
      {recording ? (
        <RecorderBar composer={composer} onClose={() => setRecording(false)} />
      ) : (
        <Toolbar composer={composer} onOpen={setSheet} />
      )}
      <Pill
        composer={composer}
        hidden={recording}
        onAttach={() => setSheet('attach')}
        onRecord={() => setRecording(true)}
      />
      <Shortcuts reply={() => composer.setNoteMode(false)} note={() => composer.setNoteMode(true)} />
      {sheet && <ComposerSheets sheet={sheet} composer={composer} onOpen={setSheet} />}
    </View>
  );
});

const styles = StyleSheet.create({
  composer: {
    flexShrink: 1,
    gap: SPACE.tiny,
    paddingHorizontal: SPACE.medium,
    paddingTop: SPACE.tiny,
    paddingBottom: SPACE.small,
  },
  pill: { flexDirection: 'row', alignItems: 'flex-end', padding: 1, borderRadius: 24, borderWidth: 1 },
  input: {
    minHeight: TARGET,
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: 0,
    lineHeight: 22,
  },
  sendTarget: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  send: { padding: SPACE.small, borderRadius: RADIUS.pill },
});
