// The kinds of channel as data, each with an outline icon of our own drawing.
import type { Channel, ChannelKind, Member } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import type { Tone } from '../../theme';
import type { Glyph, GlyphProps } from './Icon';
import { Path, Svg } from './svg';

function outline(path: string): Glyph {
  return ({ size, color, ...rest }: GlyphProps): ReactNode => (
    <Svg {...rest} width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export const CHANNEL_KINDS: Record<ChannelKind, { label: string; icon: Glyph }> = {
  whatsapp: {
    label: t('common.channelKind.whatsapp'),
    icon: outline('M2.5 21.5l1.4-4.7a9.5 9.5 0 1 1 3.4 3.4zM9.6 9.6L9 8.2c-1.6 2.6 3.8 8.2 6.8 6.8l-1.4-.7'),
  },
  instagram: {
    label: t('common.channelKind.instagram'),
    icon: outline(
      'M8 3h8a5 5 0 0 1 5 5v8a5 5 0 0 1-5 5H8a5 5 0 0 1-5-5V8a5 5 0 0 1 5-5zM12 8.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7zM17 7h.01',
    ),
  },
  facebook: {
    label: t('common.channelKind.facebook'),
    icon: outline('M5.5 22v-3.7a9.5 9.2 0 1 1 3.3 2zM7.5 13.5l3.2-3.5 2.6 3 3.2-3.5'),
  },
};

const CHANNEL_TONES = {
  connected: 'accent',
  pending: 'warning',
  warned: 'warning',
  error: 'danger',
} as const;

/** For a badge or a dot. */
export function channelMark({ status, warning }: Channel): { tone: Tone; label: string } {
  const standing = status === 'connected' && warning ? 'warned' : status;
  return { tone: CHANNEL_TONES[standing], label: t(`common.channelStatus.${standing}`) };
}

export const AVAILABILITY_TONES: Record<Member['availability'], Tone> = {
  available: 'accent',
  break: 'warning',
  off: 'neutral',
};
