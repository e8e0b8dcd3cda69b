// An icon on a disc with a title and a detail: how a bubble shows a document, a place or an ad.
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { type Glyph, Icon, Tappable, Text } from '../ui';

export const CARD_WIDTH = 240;

export const TILE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.medium,
  width: CARD_WIDTH,
  maxWidth: '100%',
  paddingVertical: SPACE.tiny,
  borderRadius: RADIUS.medium,
};

export function Disc({ icon }: { icon: Glyph }): ReactNode {
  return (
    <View
      style={{ padding: SPACE.medium, borderRadius: RADIUS.pill, backgroundColor: usePalette().accentTint }}
    >
      <Icon icon={icon} color="accent" />
    </View>
  );
}

interface TileProps {
  icon: Glyph;
  title: string;
  detail?: string;
  hint?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Tile({ icon, title, detail, hint, onPress, onLongPress }: TileProps): ReactNode {
  const content = (
    <>
      <Disc icon={icon} />
      <View style={{ flex: 1 }}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View style={TILE}>{content}</View>;
  return (
    <Tappable
      feedback="dim"
      accessibilityHint={hint}
      onPress={onPress}
      onLongPress={onLongPress}
      style={TILE}
    >
      {content}
    </Tappable>
  );
}
