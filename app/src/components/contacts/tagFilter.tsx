// Choosing contacts by their tags, for the list, segments and broadcasts.
import { api, type Segment } from '@team-inbox/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { Chip, TagInput } from '../ui';
import { useTagSuggestions } from './useTagSuggestions';

export type TagFilter = Pick<Segment, 'include_tags' | 'exclude_tags'>;

interface FilterProps {
  value: TagFilter;
  onChange: (filter: TagFilter) => void;
}

export const NO_TAGS: TagFilter = { include_tags: [], exclude_tags: [] };

export function isSameFilter(a: TagFilter, b: TagFilter): boolean {
  const same = (x: string[], y: string[]): boolean =>
    x.length === y.length && x.every((tag) => y.includes(tag));
  return same(a.include_tags, b.include_tags) && same(a.exclude_tags, b.exclude_tags);
}

export function useSegments(): { segments: Segment[]; refetch: () => Promise<void> } {
  const { data, refetch } = useCall(
    api.listSegments,
    {},
    { refetchOn: ['segment.updated', 'segment.deleted'] },
  );
  return { segments: data?.items ?? [], refetch };
}

interface SegmentChipsProps extends FilterProps {
  segments: Segment[];
  /** Adds a chip that edits the chosen segment. */
  onEdit?: (segment: Segment) => void;
}

/** Goes inside a ChipRow. Of segments with the same tags, the one that was pressed is the chosen one. */
export function SegmentChips({ segments, value, onChange, onEdit }: SegmentChipsProps): ReactNode {
  const [pressedId, setPressedId] = useState<string>();
  const alike = segments.filter((segment) => isSameFilter(segment, value));
  const chosen = alike.find(({ id }) => id === pressedId) ?? alike[0];

  function press({ id, include_tags, exclude_tags }: Segment): void {
    setPressedId(id);
    onChange(id === chosen?.id ? NO_TAGS : { include_tags, exclude_tags });
  }

  return (
    <>
      {segments.map((segment) => (
        <Chip
          key={segment.id}
          label={segment.name}
          selected={segment === chosen}
          onPress={() => press(segment)}
        />
      ))}
      {chosen && onEdit && (
        <Chip icon={Pencil} label={t('contacts.segments.edit')} onPress={() => onEdit(chosen)} />
      )}
    </>
  );
}

export function TagFilterFields({ value: { include_tags, exclude_tags }, onChange }: FilterProps): ReactNode {
  const inUse = useTagSuggestions();
  return (
    <>
      <TagInput
        label={t('contacts.filter.include')}
        value={include_tags}
        inForm
        suggestions={inUse.filter((tag) => !exclude_tags.includes(tag))}
        onChange={(tags) => onChange({ include_tags: tags, exclude_tags })}
      />
      <TagInput
        label={t('contacts.filter.exclude')}
        value={exclude_tags}
        inForm
        suggestions={inUse.filter((tag) => !include_tags.includes(tag))}
        onChange={(tags) => onChange({ include_tags, exclude_tags: tags })}
      />
    </>
  );
}
