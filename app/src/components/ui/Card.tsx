// Cards that group a page's content, and the tiles that show one figure.
import type { ReactNode } from 'react';
import { type ColorName, RADIUS, SPACE } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { XStack, YStack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CardProps {
  title?: string;
  icon?: Glyph;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  /** For a card of ListRows, which bring their own padding. */
  flush?: boolean;
  children?: ReactNode;
  testID?: string;
}

export function Card({ title, icon, action, flush, children, testID }: CardProps): ReactNode {
  return (
    <YStack
      testID={testID}
      backgroundColor="card"
      borderRadius={RADIUS.large}
      borderWidth={1}
      borderColor="divider"
      overflow="hidden"
    >
      {title !== undefined && (
        <XStack
          gap={SPACE.small}
          minHeight={52}
          paddingTop={SPACE.tiny}
          paddingLeft={SPACE.large}
          paddingRight={SPACE.small}
        >
          {icon && <Icon icon={icon} size={18} color="muted" />}
          <Text role="heading" aria-level={2} variant="heading" grow>
            {title}
          </Text>
          {action}
        </XStack>
      )}
      {flush ? (
        children
      ) : (
        <YStack gap={SPACE.medium} padding={SPACE.large} paddingTop={title === undefined ? 16 : 0}>
          {children}
        </YStack>
      )}
    </YStack>
  );
}

export function Divider(): ReactNode {
  return <YStack height={1} backgroundColor="divider" />;
}

interface StatTileProps {
  value: string | number;
  label: string;
  hint?: string;
  color?: ColorName;
  onPress?: () => void;
}

export function StatTile({ value, label, hint, color = 'accent', onPress }: StatTileProps): ReactNode {
  const tile = (
    <YStack
      flexGrow={1}
      flexBasis={onPress ? 'auto' : 0}
      alignItems="center"
      paddingVertical={SPACE.small}
      paddingHorizontal={SPACE.tiny}
      borderRadius={RADIUS.medium}
      backgroundColor="hovered"
    >
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted" center>
        {hint ? `${label}\n${hint}` : label}
      </Text>
    </YStack>
  );
  if (!onPress) return tile;
  return (
    <Tappable onPress={onPress} style={{ flex: 1, borderRadius: RADIUS.medium }}>
      {tile}
    </Tappable>
  );
}
