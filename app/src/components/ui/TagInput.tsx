// Tags as chips, with a field that adds one on Enter, on a comma, or on leaving it.
import { tagsField } from '@team-inbox/contract';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { t } from '../../locales';
import { filterByWords } from '../../utils/search';
import { Chip, ChipRow } from './Chip';
import type { FieldProps } from './Field';
import { YStack } from './Stack';
import { TextField } from './TextField';

const SUGGESTIONS_SHOWN = 6;

interface TagInputProps extends FieldProps {
  value: readonly string[];
  onChange: (tags: string[]) => void;
  suggestions?: readonly string[];
}

export function TagInput({ value, onChange, suggestions = [], error, ...field }: TagInputProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const unused = suggestions.filter((tag) => !value.includes(tag));
  const offered = filterByWords(unused, typed, (tag) => tag).slice(0, SUGGESTIONS_SHOWN);

  function add(text: string): void {
    const added = text.split(/[,;]/).filter((part) => part.trim() !== '');
    const tags = tagsField.safeParse([...value, ...added]);
    setRefusal(tags.error?.issues[0]?.message);
    setTyped(tags.success ? '' : text);
    if (tags.success && added.length > 0) onChange(tags.data);
  }

  return (
    <YStack gap={4}>
      <TextField
        {...field}
        error={refusal ?? error}
        placeholder={t('common.addTag')}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={(text) => (/[,;]/.test(text) ? add(text) : setTyped(text))}
        onSubmitEditing={() => add(typed)}
        onBlur={() => add(typed)}
      />
      <ChipRow>
        {value.map((tag) => (
          <Chip key={tag} label={tag} onRemove={() => onChange(value.filter((other) => other !== tag))} />
        ))}
        {offered.map((tag) => (
          <Chip key={tag} label={tag} icon={Plus} onPress={() => add(tag)} />
        ))}
      </ChipRow>
    </YStack>
  );
}
