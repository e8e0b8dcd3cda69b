// The frame of a message or note: its side, its fill, its menu, and the time with its ticks.
import type { MessageStatus } from '@team-inbox/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePointerMenu } from '../../hooks/inbox/usePointerMenu';
import { t } from '../../locales';
import type { Written } from '../../stores/threadRows';
import { type ColorName, RADIUS, SPACE, TARGET, usePalette } from '../../theme';
import { formatTime } from '../../utils/format';
import { type Glyph, Icon, IconButton, Text } from '../ui';
import { STATUS_MARKS } from './statusMarks';
import { CARD_WIDTH } from './Tile';
import { useThreadActions } from './threadActions';
import { useSwipeToQuote } from './useSwipeToQuote';

export const LONG_PRESS_MS = 400;
const SIDE_PADDING = 12;

interface BubbleProps {
  entry: Written;
  startsRun: boolean;
  /** Under the bubble: reactions, a failure, a send time. */
  below?: ReactNode;
  children: ReactNode;
}

export function Bubble({ entry, startsRun, below, children }: BubbleProps): ReactNode {
  const palette = usePalette();
  const { showMenu, quote } = useThreadActions();
  const swipe = useSwipeToQuote(entry, quote);
  const openMenu = (): void => showMenu(entry);
  const pointer = usePointerMenu(openMenu);
  const status = entry.type === 'message' ? entry.data.status : undefined;
  const incoming = entry.type === 'message' && entry.data.direction === 'in';
  const held = status === 'scheduled' || status === 'cancelled';
  const hasPicture = entry.type === 'message' && (entry.data.kind === 'image' || entry.data.kind === 'video');
  const fill = entry.type === 'note' ? 'note' : incoming || held ? 'page' : 'bubble';
  const border = status === 'failed' ? 'danger' : held ? 'inputBorder' : incoming ? 'track' : fill;
  return (
    <View
      {...pointer.props}
      {...swipe.props}
      testID={entry.type}
      style={[
        styles.row,
        swipe.style,
        { paddingTop: startsRun ? 10 : 3, alignItems: incoming ? 'flex-start' : 'flex-end' },
      ]}
    >
      <View style={styles.width}>
        <Pressable
          accessible={false}
          delayLongPress={LONG_PRESS_MS}
          onLongPress={openMenu}
          style={[
            styles.bubble,
            hasPicture && styles.pictureWide,
            {
              backgroundColor: palette[fill],
              borderColor: palette[border],
              borderStyle: held ? 'dashed' : 'solid',
            },
          ]}
        >
          {children}
        </Pressable>
        {pointer.showButton && (
          <View style={[styles.menu, incoming ? { right: -TARGET } : { left: -TARGET }]}>
            <IconButton icon={Ellipsis} color="muted" label={t('chat.menu.open')} onPress={openMenu} />
          </View>
        )}
      </View>
      {below}
      {swipe.mark}
    </View>
  );
}

/** A small line at the top of a bubble, such as "Forwarded" or who wrote. */
export function Caption({
  icon,
  color = 'muted',
  children,
}: {
  icon?: Glyph;
  color?: ColorName;
  children: string;
}): ReactNode {
  return (
    <View style={styles.caption}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="caption" weight={600} color={color} numberOfLines={1} style={{ flexShrink: 1 }}>
        {children}
      </Text>
    </View>
  );
}

interface LastLineProps {
  at: string;
  status?: MessageStatus;
  edited?: boolean;
  children?: ReactNode;
}

/** The text, with the time beside it where both fit and beneath it otherwise. */
export function LastLine({ at, status, edited, children }: LastLineProps): ReactNode {
  const mark = status && STATUS_MARKS[status];
  return (
    <View style={styles.lastLine}>
      {children}
      <View style={styles.stamp}>
        <Text variant="caption" color="muted">
          {edited ? `${t('chat.message.edited')} · ${formatTime(at)}` : formatTime(at)}
        </Text>
        {mark && (
          <View accessible role="img" aria-label={t(`chat.status.${status}`)} style={styles.ticks}>
            <Icon icon={mark.icon} size={15} color={mark.color} />
            {status === 'read' && (
              <Text variant="caption" weight={500} color="accent">
                {t('chat.status.read')}
              </Text>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.medium },
  width: { maxWidth: '85%' },
  bubble: {
    gap: SPACE.tiny,
    maxWidth: 560,
    paddingHorizontal: SIDE_PADDING,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.bubble,
    borderWidth: 1,
    cursor: 'auto',
  },
  pictureWide: { maxWidth: CARD_WIDTH + 2 * (SIDE_PADDING + 1) },
  menu: { position: 'absolute', top: -2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tiny },
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACE.small },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tiny,
    marginLeft: 'auto',
    paddingBottom: 1,
  },
  ticks: { flexDirection: 'row', alignItems: 'center', gap: SPACE.hair },
});
