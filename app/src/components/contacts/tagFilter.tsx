// Choosing contacts by their tags, for the list, segments and broadcasts.
import { api, type Segment } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { Chip, TagInput } from '../ui';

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

export function useTagSuggestions(): string[] {
  return useCall(api.listTags, {}).data?.items.map(({ tag }) => tag) ?? [];
}

export function useSegments(): { segments: Segment[]; refetch: () => Promise<void> } {
  const { data, refetch } = useCall(
    api.listSegments,
    {},
    { refetchOn: ['segment.updated', 'segment.deleted'] },
  );
  return { segments: data?.items ?? [], refetch };
}

/** Goes inside a ChipRow. */
export function SegmentChips({
  segments,
  value,
  onChange,
}: FilterProps & { segments: Segment[] }): ReactNode {
  return segments.map(({ id, name, include_tags, exclude_tags }) => {
    const filter = { include_tags, exclude_tags };
    const selected = isSameFilter(filter, value);
    return (
      <Chip key={id} label={name} selected={selected} onPress={() => onChange(selected ? NO_TAGS : filter)} />
    );
  });
}

export function TagFilterFields({ value: { include_tags, exclude_tags }, onChange }: FilterProps): ReactNode {
  const unused = useTagSuggestions().filter(
    (tag) => !include_tags.includes(tag) && !exclude_tags.includes(tag),
  );
  return (
    <>
      <TagInput
        label={t('contacts.filter.include')}
        value={include_tags}
        suggestions={unused}
        onChange={(tags) => onChange({ include_tags: tags, exclude_tags })}
      />
      <TagInput
        label={t('contacts.filter.exclude')}
        value={exclude_tags}
        suggestions={unused}
        onChange={(tags) => onChange({ include_tags, exclude_tags: tags })}
      />
    </>
  );
}
