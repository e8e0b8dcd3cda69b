// Typed input: the labelled field, its binding to react-hook-form, and the search box.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { t } from '../../locales';
import { fontOf, RADIUS, SPACE, TARGET, TYPE, usePalette, useScheme } from '../../theme';
import { IconButton } from './Button';
import { Field, type FieldProps, fieldBox } from './Field';
import { Icon } from './Icon';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** For ids, addresses and secrets, which a keyboard must not improve. */
export const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
export const EMAIL_INPUT = { ...VERBATIM_INPUT, inputMode: 'email' } as const;
export const SECRET_INPUT = { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'off' } as const;

/** A TextInput in the theme's font and colours, with no box. */
export function BareInput({ style, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        { flex: 1, minWidth: 0, fontSize: TYPE.body.fontSize, color: palette.text, ...fontOf(400) },
        style,
      ]}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps & { trailing?: ReactNode };

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={fieldBox(palette, error, focused)}>
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            { padding: SPACE.medium },
            input.multiline && { minHeight: 104, textAlignVertical: 'top' },
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

type ControlledFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function ControlledField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={(text) => {
        field.onChange(text);
        rest.onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function SearchField({
  label = t('common.search'),
  ...input
}: InputProps & { label?: string; value: string; onChangeText: (text: string) => void }): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACE.medium,
        borderRadius: RADIUS.medium,
        backgroundColor: palette.hovered,
        boxShadow: focused ? `inset 0 0 0 2px ${palette.accent}` : `inset 0 0 0 1px ${palette.divider}`,
      }}
    >
      <Icon icon={Search} size={18} color="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
        style={{ minHeight: TARGET, paddingHorizontal: SPACE.small }}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
