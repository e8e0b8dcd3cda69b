// Tags as chips, with a field that adds one on Enter or a comma. A tag that is only typed counts too.
import { tagsField } from '@team-inbox/contract';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { filterByWords } from '../../utils/search';
import { Chip, ChipRow } from './Chip';
import type { FieldProps } from './Field';
import { YStack } from './Stack';
import { TextField } from './TextField';

const SUGGESTIONS_SHOWN = 6;
const SEPARATOR = /[,;，；、،]/;

interface TagInputProps extends FieldProps {
  value: readonly string[];
  onChange: (tags: string[]) => void;
  suggestions?: readonly string[];
  /**
   * In a form, what is being typed is already the value's last tag, so Save can come at any moment. Elsewhere each
   * change is stored, so it is added when the field closes. A blur adds nothing: pressing a suggestion causes one.
   */
  inForm?: boolean;
}

function tagOf(text: string): string {
  return tagsField.safeParse([text]).data?.[0] ?? text.trim();
}

export function TagInput({
  value,
  onChange,
  suggestions = [],
  inForm,
  error,
  ...field
}: TagInputProps): ReactNode {
  const [draft, setDraft] = useState({ text: '', isInValue: false });
  const isCounted = draft.isInValue && value.at(-1) === tagOf(draft.text);
  // The form may have replaced the whole value, the typed tag with it.
  const typed = draft.isInValue && !isCounted ? '' : draft.text;
  const chips = isCounted ? value.slice(0, -1) : value;
  const unused = suggestions.filter((tag) => !chips.includes(tag));
  const offered = filterByWords(unused, typed, (tag) => tag).slice(0, SUGGESTIONS_SHOWN);
  const partsOf = (text: string): string[] => text.split(SEPARATOR).filter((part) => part.trim() !== '');

  function change(tags: readonly string[], text: string): void {
    const tag = tagOf(text);
    const isInValue = Boolean(inForm) && tag !== '' && !tags.includes(tag);
    const next = isInValue ? [...tags, tag] : [...tags];
    setDraft({ text, isInValue });
    if (next.join('\n') !== value.join('\n')) onChange(next);
  }

  function add(added: string[], keptIfRefused: string): void {
    const { data } = tagsField.safeParse([...chips, ...added]);
    change(data ?? chips, data ? '' : keptIfRefused);
  }

  const addTyped = useLatestCallback(() => add(partsOf(typed), typed));
  useEffect(() => (inForm ? undefined : addTyped), [inForm, addTyped]);

  return (
    <YStack gap={SPACE.tiny}>
      <TextField
        {...field}
        error={tagsField.safeParse([...chips, ...partsOf(typed)]).error?.issues[0]?.message ?? error}
        placeholder={t('common.addTag')}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={(text) => (SEPARATOR.test(text) ? add(partsOf(text), text) : change(chips, text))}
        onSubmitEditing={addTyped}
      />
      <ChipRow>
        {chips.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            onRemove={() =>
              change(
                chips.filter((other) => other !== tag),
                typed,
              )
            }
          />
        ))}
        {offered.map((tag) => (
          <Chip key={tag} label={tag} icon={Plus} onPress={() => add([tag], tag)} />
        ))}
      </ChipRow>
    </YStack>
  );
}
