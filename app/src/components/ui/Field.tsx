// What every form field shares: its label above, its hint or error beneath, and the box.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { t } from '../../locales';
import { type Palette, RADIUS, SPACE, usePalette } from '../../theme';
import { useShownWhenFaulty } from './FormScrollView';
import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { ErrorText, Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const ref = useShownWhenFaulty(Boolean(error));
  return (
    <View ref={ref} collapsable={false} style={{ gap: SPACE.snug }}>
      <Text variant="small" weight={600}>
        {label}
      </Text>
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function fieldBox(palette: Palette, error?: string, focused?: boolean): ViewStyle {
  const borderColor = error ? palette.danger : focused ? palette.accent : palette.inputBorder;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor,
    boxShadow: focused ? `0 0 0 1px ${borderColor}` : undefined,
    backgroundColor: palette.card,
  };
}

interface SelectFieldProps extends FieldProps {
  /** The chosen value, in words. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: Glyph;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder = t('common.choose'),
  icon = ChevronDown,
  disabled,
  onPress,
  ...field
}: SelectFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${value || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldBox(palette, field.error), { gap: SPACE.small, paddingHorizontal: SPACE.medium }]}
      >
        <Text grow numberOfLines={1} color={value ? 'text' : 'muted'}>
          {value || placeholder}
        </Text>
        <Icon icon={icon} size={18} color="muted" />
      </Tappable>
    </Field>
  );
}
