// One chat in the list: pressed to open, swiped or held for its actions.
import type { Conversation, FoundConversation } from '@team-inbox/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePointerMenu } from '../../hooks/inbox/usePointerMenu';
import { useChat } from '../../hooks/selectors';
import { t } from '../../locales';
import { haptic } from '../../services/haptics';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { IconButton, Tappable } from '../ui';
import { ChatRowBody } from './ChatRowBody';
import { type RowHandlers, rowActions } from './rowActions';
import { SwipeRow } from './SwipeRow';
import { useRowFacts } from './useRowFacts';

const HOLD_MS = 400;
/** A browser names a button by its content, so there the sentence labels the content. */
const IS_WEB = Platform.OS === 'web';

interface ChatRowProps {
  chat: Conversation;
  handlers: RowHandlers;
  /** Open beside the list. */
  current: boolean;
  /** Undefined when chats are not being selected. */
  checked?: boolean;
  /** The message that a search for `typed` matched. */
  match?: FoundConversation['match'];
  typed?: string;
}

export const ChatRow = memo(function ChatRow(props: ChatRowProps): ReactNode {
  const { handlers, current, checked, match, typed = '' } = props;
  // A search result is a snapshot, and the store has the chat as it is now.
  const chat = useChat(props.chat.id) ?? props.chat;
  const palette = usePalette();
  const facts = useRowFacts(chat);
  const selecting = checked !== undefined;
  const actions = rowActions(chat, handlers);
  const showMenu = () => handlers.showMenu(chat.id);
  const pointer = usePointerMenu(showMenu);
  const showButton = pointer.showButton && !selecting;
  const spoken = match
    ? `${facts.spoken}, ${match.is_note ? t('triage.noteHit') : ''}${match.body}`
    : facts.spoken;
  const marked = checked ?? current;

  function press(): void {
    if (selecting) handlers.select(chat.id);
    else handlers.open(chat.id, match?.position);
  }

  function hold(): void {
    haptic('medium');
    showMenu();
  }

  return (
    <View
      {...pointer.props}
      style={[styles.card, { borderColor: marked ? palette.accent : palette.divider }]}
    >
      <SwipeRow id={chat.id} enabled={!selecting} actions={actions.filter(({ swipe }) => swipe)}>
        {(swiped) => (
          <View style={{ backgroundColor: palette.card }}>
            <Tappable
              testID="chat-row"
              role={selecting ? 'checkbox' : 'button'}
              aria-checked={checked}
              aria-label={IS_WEB ? undefined : spoken}
              accessibilityActions={IS_WEB ? undefined : actions.map(({ name, label }) => ({ name, label }))}
              onAccessibilityAction={({ nativeEvent }) =>
                actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
              }
              delayLongPress={HOLD_MS}
              onPress={swiped ? undefined : press}
              onLongPress={swiped || selecting ? undefined : hold}
              style={marked && { backgroundColor: palette.hovered }}
            >
              <View
                role={IS_WEB ? 'img' : undefined}
                aria-label={IS_WEB ? spoken : undefined}
                style={styles.row}
              >
                <ChatRowBody
                  chat={chat}
                  facts={showButton ? { ...facts, time: '' } : facts}
                  checked={checked}
                  hit={match && { body: match.body, isNote: match.is_note, typed }}
                />
              </View>
            </Tappable>
            {showButton && !swiped && (
              <View style={[styles.more, { backgroundColor: palette.card, borderColor: palette.divider }]}>
                <IconButton
                  icon={Ellipsis}
                  label={t('inbox.row.more', { name: chat.contact.name })}
                  onPress={showMenu}
                />
              </View>
            )}
          </View>
        )}
      </SwipeRow>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACE.large,
    marginVertical: SPACE.hair,
    overflow: 'hidden',
    borderRadius: RADIUS.medium,
    borderWidth: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.medium,
    paddingVertical: 9,
  },
  more: { position: 'absolute', top: 4, right: 4, borderWidth: 1, borderRadius: RADIUS.medium },
});
