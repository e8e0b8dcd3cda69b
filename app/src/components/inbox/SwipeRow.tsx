// Slides a row aside to show its actions. Only one row is open at a time.
import { type ReactNode, type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { haptic } from '../../services/haptics';
import { SPACE, usePalette } from '../../theme';
import { Icon, Tappable, Text } from '../ui';
import type { RowAction } from './rowActions';
import { Swipeable } from './Swipeable';
import type { SwipeableMethods } from './swipeableProps';

const ACTION_WIDTH = 76;
const TINTED = ['take', 'assign'];

let openRow: RefObject<SwipeableMethods | null> | null = null;

export function closeSwipedRow(): void {
  openRow?.current?.close();
  openRow = null;
}

const tick = (): void => haptic('medium');

interface SwipeRowProps {
  /** The list recycles rows, and a row closes when it is given another chat. */
  id: string;
  actions: RowAction[];
  enabled: boolean;
  /** `swiped` holds from the start of a drag until the row has closed, since a mouse drag also presses. */
  children: (swiped: boolean) => ReactNode;
}

export function SwipeRow({ id, actions, enabled, children }: SwipeRowProps): ReactNode {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);

  useLayoutEffect(() => {
    if (swipedId === null || (swipedId === id && enabled)) return;
    row.current?.reset();
    setSwipedId(null);
  }, [id, enabled, swipedId]);

  // Stable, or the gesture would be set up again each time that the row is drawn.
  const startDrag = useLatestCallback(() => {
    if (openRow !== row) closeSwipedRow();
    openRow = row;
    setSwipedId(id);
  });
  const noteClosed = useLatestCallback(() => setSwipedId(null));

  function button({ name, label, icon, onPress }: RowAction): ReactNode {
    const first = name === actions[0]?.name;
    const ink = first ? 'onAccent' : 'text';
    const fill = first ? palette.accent : TINTED.includes(name) ? palette.accentTint : palette.track;
    return (
      <Tappable
        key={name}
        aria-label={label}
        feedback="dim"
        style={[styles.action, { backgroundColor: fill }]}
        onPress={() => {
          row.current?.close();
          onPress();
        }}
      >
        <Icon icon={icon} color={ink} />
        <Text variant="caption" weight={600} color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Tappable>
    );
  }

  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      overshootRight={false}
      rightThreshold={40}
      // A drag to the right is left to the drawer, unless it closes this row.
      dragOffsetFromLeftEdge={swipedId === null ? Number.MAX_SAFE_INTEGER : 10}
      onSwipeableOpenStartDrag={startDrag}
      onSwipeableWillOpen={tick}
      onSwipeableClose={noteClosed}
      renderRightActions={() => (
        <View style={[styles.actions, { width: ACTION_WIDTH * actions.length }]}>
          {swipedId !== null && actions.map(button)}
        </View>
      )}
    >
      {children(swipedId !== null)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.tiny },
});
