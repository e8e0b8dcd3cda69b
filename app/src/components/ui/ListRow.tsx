// A row with a title, a line beneath it and something at either end.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface ListRowProps
  extends Pick<TappableProps, 'role' | 'aria-checked' | 'aria-label' | 'onLongPress' | 'testID'> {
  title: string;
  titleLines?: number;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Something to read at the end, such as a Badge. */
  trailing?: ReactNode;
  /** Controls at the end. They sit outside the row's own target. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  chevron?: boolean;
  /** Draws it as an inset card of its own, for a PagedList. */
  card?: boolean;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

const ROW: ViewStyle = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.medium,
  minHeight: 48,
  paddingHorizontal: SPACE.large,
  paddingVertical: 10,
};

/** A name in a right-to-left script stays beside its avatar. */
const LINED_UP = { textAlign: 'left' } as const;

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    titleLines = 2,
    subtitle,
    icon,
    leading,
    trailing,
    actions,
    children,
    chevron,
    card,
    selected,
    destructive,
    onPress,
    ...rest
  } = props;
  const palette = usePalette();
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={destructive ? 'danger' : 'muted'} />}
      <View style={{ flex: 1, gap: SPACE.hair }}>
        <Text
          weight={500}
          color={destructive ? 'danger' : 'text'}
          numberOfLines={titleLines}
          style={LINED_UP}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={3} style={LINED_UP}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {chevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        card && {
          marginHorizontal: SPACE.large,
          marginVertical: SPACE.hair,
          overflow: 'hidden',
          borderRadius: RADIUS.medium,
          borderWidth: 1,
          borderColor: palette.divider,
          backgroundColor: palette.card,
        },
        selected && { backgroundColor: palette.accentTint },
      ]}
    >
      {onPress ? (
        <Tappable {...rest} feedback={selected ? 'dim' : 'fill'} onPress={() => onPress()} style={ROW}>
          {content}
        </Tappable>
      ) : (
        <View testID={rest.testID} style={ROW}>
          {content}
        </View>
      )}
      {actions && (
        <View style={{ flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.small }}>
          {actions}
        </View>
      )}
    </View>
  );
}
