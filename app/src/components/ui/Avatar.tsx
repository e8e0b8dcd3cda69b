// A person's initials on a colour that their id always gives.
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_HUES, RADIUS, SPACE, usePalette } from '../../theme';
import { Text } from './Text';

function initialsOf(name: string): string[] {
  return name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u)?.[0].toUpperCase() ?? []);
}

function hueOf(id: string): string | undefined {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_HUES[sum % AVATAR_HUES.length];
}

interface AvatarProps {
  id: string;
  name: string;
  size?: number;
  /** A small mark at the lower right, such as a channel's icon or a status dot. */
  corner?: ReactNode;
}

export function Avatar({ id, name, size = 40, corner }: AvatarProps): ReactNode {
  const palette = usePalette();
  const initials = initialsOf(name)
    .slice(0, size < 28 ? 1 : 2)
    .join('');
  const fontSize = Math.max(12, Math.round(size * 0.38));
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: hueOf(id) }]}>
      {initials ? (
        <Text weight={600} allowFontScaling={false} style={{ color: 'white', fontSize, lineHeight: size }}>
          {initials}
        </Text>
      ) : (
        <User size={size / 2} color="white" />
      )}
      {corner && <View style={[styles.corner, { backgroundColor: palette.card }]}>{corner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', right: -3, bottom: -3, padding: SPACE.hair, borderRadius: RADIUS.pill },
});
