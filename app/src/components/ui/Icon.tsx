// An outline icon in a palette colour. It is decoration: the control around it carries the label.
import { type ComponentType, memo, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '../../locales';
import { type ColorName, usePalette } from '../../theme';

export interface GlyphProps {
  size?: number;
  color?: string;
  'aria-hidden'?: boolean;
}
export type Glyph = ComponentType<GlyphProps>;

export const Icon = memo(function Icon({
  icon: Drawing,
  size = 20,
  color = 'text',
}: {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Drawing aria-hidden size={size} color={usePalette()[color]} />;
});

export function Spinner({ color = 'muted' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[color]} />;
}
