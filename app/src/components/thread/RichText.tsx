// A message's text with its formatting, links and mentions, each line in its own direction.
import { memo, type ReactNode } from 'react';
import { Linking, Text as NativeText, Platform, type TextProps, type TextStyle, View } from 'react-native';
import { toast } from '../../services/toast';
import { fontOf, usePalette } from '../../theme';
import { Text } from '../ui';
import { type Mark, passagesOf, spansOf } from './spans';

const STYLES: Record<Mark, TextStyle> = {
  bold: fontOf(700),
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 14 },
  mention: fontOf(600),
};

export function openLink(href: string): void {
  Linking.openURL(href).catch(toast.failure);
}

/** In a browser it is a real anchor, which can be copied or opened with the keyboard. */
function linkProps(href: string): TextProps {
  if (Platform.OS !== 'web') return { role: 'link', onPress: () => openLink(href) };
  return { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } } as TextProps;
}

interface RichTextProps {
  text: string;
  /** Only WhatsApp shows customers this formatting, so only there do we. */
  styled: boolean;
  mentions?: readonly string[];
}

export const RichText = memo(function RichText({ text, ...options }: RichTextProps): ReactNode {
  const palette = usePalette();
  const link: TextStyle = { color: palette.accent, textDecorationLine: 'underline' };
  const passages = passagesOf(text, spansOf(text, options)).map((passage) => (
    <Text
      key={passage.start}
      style={[{ flexShrink: 1 }, passage.rightToLeft && { writingDirection: 'rtl', textAlign: 'right' }]}
    >
      {passage.spans.map(({ start, text: part, marks, href }) =>
        marks.length === 0 && !href ? (
          part
        ) : (
          <NativeText
            key={start}
            {...(href ? linkProps(href) : null)}
            style={[marks.map((mark) => STYLES[mark]), href ? link : null]}
          >
            {part}
          </NativeText>
        ),
      )}
    </Text>
  ));
  return passages.length > 1 ? <View style={{ flexShrink: 1 }}>{passages}</View> : passages;
});
