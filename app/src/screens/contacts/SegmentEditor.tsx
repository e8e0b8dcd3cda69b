// Naming a tag filter as a segment, or changing one.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, nameField, type Segment } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { isSameFilter, NO_TAGS, type TagFilter, TagFilterFields } from '../../components/contacts/tagFilter';
import { ConfirmedButton, ControlledField, EditorSheet } from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';

const schema = z.object({ name: nameField });

interface SegmentEditorProps {
  segment: Segment | undefined;
  filter: TagFilter;
  /** With the filter that the list should now show. */
  onDone: (filter: TagFilter) => void;
  onClose: () => void;
}

export function SegmentEditor({ segment, filter, onDone, onClose }: SegmentEditorProps): ReactNode {
  const [tags, setTags] = useState(filter);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: segment?.name ?? '' } });
  const submit = useSubmit(form, async ({ name }, once) => {
    const body = { name, ...tags };
    await (segment
      ? call(api.updateSegment, { params: { id: segment.id }, body })
      : call(api.createSegment, { body: { ...body, ...once } }));
    onDone(tags);
  });
  return (
    <EditorSheet
      title={t(segment ? 'contacts.segments.edit' : 'contacts.segments.save')}
      onClose={onClose}
      {...submit}
      dirty={submit.dirty || !isSameFilter(tags, filter)}
    >
      <ControlledField
        control={form.control}
        name="name"
        label={t('contacts.segments.name')}
        autoFocus={!segment}
      />
      <TagFilterFields value={tags} onChange={setTags} />
      {segment && (
        <ConfirmedButton
          label={t('contacts.segments.delete')}
          title={t('contacts.segments.deleteTitle', { name: segment.name })}
          message={t('contacts.segments.deleteMessage')}
          onConfirmed={() =>
            call(api.deleteSegment, { params: { id: segment.id } }).then(() => onDone(NO_TAGS))
          }
        />
      )}
    </EditorSheet>
  );
}
