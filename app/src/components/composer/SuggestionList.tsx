// The list above the composer for "/" and "@". It takes room of its own: Android passes no touch outside a parent.
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Suggestions } from '../../hooks/chat/useSuggestions';
import { RADIUS, SPACE, TARGET, usePalette } from '../../theme';
import { Banner, Tappable, Text } from '../ui';

export function SuggestionList({
  suggestions: { items, label, hint, activeIndex },
}: {
  suggestions: Suggestions;
}): ReactNode {
  const palette = usePalette();
  if (hint) return <Banner message={hint} />;
  if (items.length === 0) return null;
  return (
    <ScrollView
      role="menu"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      style={{
        maxHeight: 5 * TARGET + 2,
        borderRadius: RADIUS.large,
        borderWidth: 1,
        borderColor: palette.track,
        backgroundColor: palette.card,
      }}
    >
      {items.map(({ id, title, detail, pick }, index) => (
        <Tappable
          key={id}
          role="menuitem"
          onPress={pick}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.medium,
            minHeight: TARGET,
            paddingHorizontal: SPACE.large,
            backgroundColor: index === activeIndex ? palette.accentTint : undefined,
          }}
        >
          <Text variant="label" weight={600} numberOfLines={1} style={{ flexShrink: 1 }}>
            {title}
          </Text>
          <Text variant="small" color="muted" grow numberOfLines={1}>
            {detail}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}
