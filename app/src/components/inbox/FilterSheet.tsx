// Every way to narrow the list. A change applies at once.
import { api, type InboxFilter } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { useCall } from '../../hooks/data/useCall';
import { changeFilter, clearFilters, useInboxFilter } from '../../hooks/inbox/useInboxFilter';
import { useMembers, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { store } from '../../services/client';
import { SPACE } from '../../theme';
import { namesakesAmong } from '../assignment/memberFacts';
import {
  Avatar,
  Button,
  Chip,
  ChipRow,
  Field,
  PickerSheet,
  Segmented,
  SelectField,
  Sheet,
  SwitchRow,
  Text,
  toggled,
  XStack,
} from '../ui';

const ANYONE = 'anyone';
const TAG_CHIPS = 12;
/** A chat is snoozed or archived but not both, and then has no wait, so none of these applies. */
const PUT_AWAY: InboxFilter = {
  status: undefined,
  snoozed: undefined,
  scheduled: undefined,
  blocked: undefined,
  needs_reply: undefined,
  queued: undefined,
  is_load: undefined,
  wait_stage: undefined,
  sort: undefined,
};

interface EitherProps {
  label: string;
  yes: string;
  no: string;
  value: boolean | undefined;
  onChange(value: boolean | undefined): void;
}

function Either({ label, yes, no, value, onChange }: EitherProps): ReactNode {
  const options = [
    { value: 'any', label: t('inbox.filter.any') },
    { value: 'true', label: yes },
    { value: 'false', label: no },
  ];
  return (
    <Field label={label}>
      <Segmented
        kind="choice"
        label={label}
        options={options}
        value={String(value ?? 'any')}
        onChange={(chosen) => onChange(chosen === 'any' ? undefined : chosen === 'true')}
      />
    </Field>
  );
}

function AssigneeField({ assignee = ANYONE }: { assignee?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const myId = useMyId();
  const colleagues = useMembers().filter(({ id, status }) => id !== myId && status === 'active');
  const namesakes = namesakesAmong(colleagues);
  const options = [
    { value: ANYONE, label: t('inbox.filter.anyone') },
    { value: 'me', label: t('inbox.filter.me') },
    { value: 'unassigned', label: t('inbox.tabs.unassigned') },
    ...colleagues.map(({ id, display_name, email }) => ({
      value: id,
      label: display_name,
      hint: namesakes.has(id) ? email : undefined,
      leading: <Avatar id={id} name={display_name} size={28} />,
    })),
  ];
  const label = t('inbox.filter.assignee');
  return (
    <>
      <SelectField
        label={label}
        value={options.find(({ value }) => value === assignee)?.label ?? ''}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        options={options}
        selected={assignee}
        onPick={(value) => changeFilter({ assignee: value === ANYONE ? undefined : value })}
      />
    </>
  );
}

function TagsField({ chosen = [] }: { chosen?: string[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const { data, loading } = useCall(api.listTags, {});
  // Offline, the tags of the chats that are held will do.
  const known =
    data?.items.map(({ tag }) => tag) ?? [...store.getState().contacts.values()].flatMap(({ tags }) => tags);
  const tags = [...new Set([...known, ...chosen])];
  const toggle = (tag: string) => changeFilter({ tags: toggled(chosen, tag) });
  return (
    <Field label={t('inbox.filter.tags')} hint={tags.length > 0 ? t('inbox.filter.tagsHint') : undefined}>
      {tags.length === 0 && !loading && (
        <Text variant="small" color="muted">
          {t('inbox.filter.noTags')}
        </Text>
      )}
      <ChipRow>
        {tags
          .filter((tag, index) => index < TAG_CHIPS || chosen.includes(tag))
          .map((tag) => (
            <Chip key={tag} label={tag} selected={chosen.includes(tag)} onPress={() => toggle(tag)} />
          ))}
        {tags.length > TAG_CHIPS && (
          <Button kind="plain" label={t('inbox.filter.allTags')} onPress={() => setOpen(true)} />
        )}
      </ChipRow>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('inbox.filter.tags')}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        selected={chosen}
        onPick={toggle}
      />
    </Field>
  );
}

function DepartmentField({ chosenId }: { chosenId: string | undefined }): ReactNode {
  const departments = useDepartments();
  if (departments.length === 0) return null;
  return (
    <Field label={t('departments.one')}>
      <ChipRow>
        {departments.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === chosenId}
            onPress={() => changeFilter({ department_id: id === chosenId ? undefined : id })}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function FilterSheet({ onClose }: { onClose(): void }): ReactNode {
  const filter = useInboxFilter();
  const footer = (
    <XStack gap={SPACE.small}>
      <Button grow kind="secondary" label={t('inbox.filter.clear')} onPress={clearFilters} />
      <Button grow label={t('inbox.filter.show')} onPress={onClose} />
    </XStack>
  );
  return (
    <Sheet title={t('inbox.filter.title')} onClose={onClose} footer={footer}>
      <Field label={t('inbox.filter.order')}>
        <Segmented
          kind="choice"
          label={t('inbox.filter.order')}
          options={[
            { value: 'newest', label: t('inbox.filter.newest') },
            { value: 'waiting', label: t('inbox.filter.longestWait') },
          ]}
          value={filter.sort ?? 'newest'}
          onChange={(sort) => changeFilter({ sort })}
        />
      </Field>
      <AssigneeField assignee={filter.assignee} />
      <DepartmentField chosenId={filter.department_id} />
      <Either
        label={t('inbox.filter.readState')}
        yes={t('inbox.filter.unread')}
        no={t('inbox.filter.read')}
        value={filter.unread}
        onChange={(unread) => changeFilter({ unread })}
      />
      <Either
        label={t('inbox.filter.kind')}
        yes={t('inbox.filter.groups')}
        no={t('inbox.filter.oneToOne')}
        value={filter.is_group}
        onChange={(is_group) => changeFilter({ is_group })}
      />
      <TagsField chosen={filter.tags} />
      <SwitchRow
        label={t('inbox.filter.snoozed')}
        hint={t('inbox.filter.snoozedHint')}
        value={filter.snoozed === true}
        onChange={(on) => changeFilter({ ...PUT_AWAY, snoozed: on || undefined })}
      />
      <SwitchRow
        label={t('triage.scheduled')}
        hint={t('triage.scheduledHint')}
        value={filter.scheduled === true}
        onChange={(on) => changeFilter({ ...PUT_AWAY, ...(on && { scheduled: true, status: 'any' }) })}
      />
      <SwitchRow
        label={t('inbox.filter.archived')}
        hint={t('inbox.filter.archivedHint')}
        value={filter.status === 'archived'}
        onChange={(on) => changeFilter({ ...PUT_AWAY, status: on ? 'archived' : undefined })}
      />
      <SwitchRow
        label={t('triage.block.mark')}
        hint={t('triage.block.filterHint')}
        value={filter.blocked === true}
        onChange={(on) => changeFilter({ ...PUT_AWAY, ...(on && { blocked: true, status: 'any' }) })}
      />
    </Sheet>
  );
}
