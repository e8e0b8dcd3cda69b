// The line of chips under the search field: tag filters and saved segments.
import type { Segment } from '@team-inbox/contract';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import {
  isSameFilter,
  NO_TAGS,
  SegmentChips,
  type TagFilter,
  TagFilterFields,
  useSegments,
} from '../../components/contacts/tagFilter';
import { Button, Chip, Sheet } from '../../components/ui';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { SegmentEditor } from './SegmentEditor';

interface ContactFiltersProps {
  value: TagFilter;
  onChange: (filter: TagFilter) => void;
}

export function ContactFilters({ value, onChange }: ContactFiltersProps): ReactNode {
  const [sheet, setSheet] = useState<'tags' | { segment?: Segment } | null>(null);
  const { segments, refetch } = useSegments();
  const isSaved = segments.some((saved) => isSameFilter(saved, value));
  const close = (): void => setSheet(null);
  const tagChips = (side: keyof TagFilter): ReactNode =>
    value[side].map((tag) => (
      <Chip
        key={tag}
        label={side === 'include_tags' ? tag : t('contacts.filter.without', { tag })}
        onRemove={() => onChange({ ...value, [side]: value[side].filter((other) => other !== tag) })}
      />
    ));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, flexShrink: 0 }}
        contentContainerStyle={{ gap: SPACE.small, paddingHorizontal: SPACE.large }}
      >
        <Chip icon={Tag} label={t('contacts.tags')} onPress={() => setSheet('tags')} />
        {!isSaved && tagChips('include_tags')}
        {!isSaved && tagChips('exclude_tags')}
        {!isSaved && !isSameFilter(value, NO_TAGS) && (
          <Chip icon={Plus} label={t('contacts.segments.save')} onPress={() => setSheet({})} />
        )}
        <SegmentChips
          segments={segments}
          value={value}
          onChange={onChange}
          onEdit={(segment) => setSheet({ segment })}
        />
      </ScrollView>
      {sheet === 'tags' && (
        <Sheet
          title={t('contacts.filter.title')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <TagFilterFields value={value} onChange={onChange} />
        </Sheet>
      )}
      {sheet && sheet !== 'tags' && (
        <SegmentEditor
          segment={sheet.segment}
          filter={value}
          onClose={close}
          onDone={(filter) => {
            close();
            onChange(filter);
            void refetch();
          }}
        />
      )}
    </>
  );
}
