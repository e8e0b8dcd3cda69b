// A sheet for choosing one or several of a list. A long list gets a search field and recycles its rows.
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { t } from '../../locales';
import { haptic } from '../../services/haptics';
import { SPACE, useIsWide } from '../../theme';
import { filterByWords } from '../../utils/search';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { YStack } from './Stack';
import { Text } from './Text';
import { SearchField } from './TextField';

const SEARCH_FROM = 9;

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  hint?: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
}

interface PickerSheetProps<Value extends string>
  extends Pick<SheetProps, 'open' | 'onClose' | 'title' | 'footer'> {
  options: readonly PickerOption<Value>[];
  /** An array lets several be chosen, and the sheet then stays open until Done. */
  selected?: Value | null | readonly Value[];
  /** Called with the row pressed, whether that chose it or cleared it. */
  onPick: (value: Value) => void;
  emptyText?: string;
}

export function PickerSheet<Value extends string>({
  open = true,
  ...props
}: PickerSheetProps<Value>): ReactNode {
  return open && <OpenPicker {...props} />;
}

function OpenPicker<Value extends string>({
  options,
  selected,
  onPick,
  emptyText,
  footer,
  ...sheet
}: PickerSheetProps<Value>): ReactNode {
  const [typed, setTyped] = useState('');
  const hasKeyboardRoom = useIsWide();
  const several = Array.isArray(selected);
  const long = options.length >= SEARCH_FROM;
  const shown = filterByWords(options, typed, (option) => `${option.label} ${option.hint ?? ''}`);

  function row({ value, label, hint, trailing, ...rest }: PickerOption<Value>): ReactElement {
    const chosen = several ? selected.includes(value) : selected === value;
    return (
      <ListRow
        key={long ? undefined : value}
        {...rest}
        role={several ? 'checkbox' : 'radio'}
        aria-checked={chosen}
        title={label}
        subtitle={hint}
        selected={chosen}
        trailing={
          <>
            {trailing}
            {chosen && <Icon icon={Check} color="accent" />}
          </>
        }
        onPress={() => {
          haptic('select');
          if (!several) sheet.onClose();
          onPick(value);
        }}
      />
    );
  }

  return (
    <Sheet
      {...sheet}
      body={long ? 'list' : 'rows'}
      footer={footer ?? (several && <Button label={t('common.done')} onPress={sheet.onClose} />)}
    >
      {long && (
        <YStack paddingHorizontal={SPACE.large} paddingBottom={SPACE.small}>
          <SearchField value={typed} onChangeText={setTyped} autoFocus={hasKeyboardRoom} />
        </YStack>
      )}
      {shown.length === 0 && (
        <Text color="muted" center style={{ padding: SPACE.wide }}>
          {typed ? t('common.noMatches') : (emptyText ?? t('common.nothingToChoose'))}
        </Text>
      )}
      {long ? (
        <FlashList
          data={shown}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => row(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        shown.map(row)
      )}
    </Sheet>
  );
}

/** The list with `value` added, or removed if it was there. */
export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
