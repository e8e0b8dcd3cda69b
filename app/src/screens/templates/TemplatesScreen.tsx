// Templates and quick replies. Agents can only read them.
import type { QuickReply, Template } from '@team-inbox/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';
import {
  Badge,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Segmented,
  Sheet,
  Text,
  YStack,
} from '../../components/ui';
import {
  useChannel,
  useChannels,
  useDirectoryLoaded,
  useIsAdmin,
  useQuickReplies,
  useTemplates,
} from '../../hooks/selectors';
import { t } from '../../locales';
import type { Tone } from '../../theme';
import { SPACE } from '../../theme';
import { QuickReplyEditor } from './QuickReplyEditor';
import { AuthenticationTemplate, TemplateSubmission } from './TemplateSubmission';

const APPROVAL_TONES: Record<Template['approval'], Tone> = {
  pending: 'warning',
  approved: 'accent',
  rejected: 'danger',
};

function TemplateRow({ template, onPress }: { template: Template; onPress?: () => void }): ReactNode {
  const { name, body, parts, language, category, approval, rejection_reason } = template;
  const channel = useChannel(template.channel_id);
  return (
    <ListRow
      card
      testID="template-row"
      title={name}
      subtitle={[channel?.label, language, t(`templates.categories.${category}`)].join(' · ')}
      trailing={<Badge label={t(`templates.approval.${approval}`)} tone={APPROVAL_TONES[approval]} />}
      onPress={onPress}
    >
      {parts?.header && (
        <Text variant="small" weight={600}>
          {parts.header.format === 'text'
            ? parts.header.text
            : t('templates.values.file', { kind: t(`chat.attach.${parts.header.format}`) })}
        </Text>
      )}
      <Text variant="small">{body}</Text>
      {parts?.unsupported ? (
        <Text variant="small" color="muted">
          {t('templates.unsupported', { part: parts.unsupported })}
        </Text>
      ) : null}
      {rejection_reason ? (
        <Text variant="small" color="danger">
          {rejection_reason}
        </Text>
      ) : null}
    </ListRow>
  );
}

export function TemplatesScreen(): ReactNode {
  const [tab, setTab] = useState<'templates' | 'quick'>('templates');
  const [editing, setEditing] = useState<{ template?: Template; reply?: QuickReply } | null>(null);
  const isAdmin = useIsAdmin();
  const loading = !useDirectoryLoaded();
  const templates = useTemplates();
  const replies = useQuickReplies();
  const numbers = useChannels().filter((channel) => channel.kind === 'whatsapp');
  const close = (): void => setEditing(null);
  const canAdd = isAdmin && (tab === 'quick' || numbers.length > 0);
  const add = canAdd
    ? { label: t(tab === 'quick' ? 'templates.quick.add' : 'templates.add'), onPress: () => setEditing({}) }
    : undefined;
  const adminHint = numbers.length > 0 ? 'templates.emptyAdmin' : 'templates.needsNumber';

  return (
    <Screen title={t('common.screens.Templates')} actions={add && <IconButton icon={Plus} {...add} />}>
      <YStack paddingHorizontal={SPACE.large} paddingVertical={SPACE.small}>
        <Segmented
          label={t('templates.tabs')}
          options={[
            { value: 'templates', label: t('templates.templates') },
            { value: 'quick', label: t('templates.quick.title') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </YStack>
      {tab === 'templates' && (
        <PagedList
          source={{ items: templates, loading }}
          keyExtractor={(template) => template.id}
          renderItem={({ item: template }) => (
            <TemplateRow template={template} onPress={isAdmin ? () => setEditing({ template }) : undefined} />
          )}
          empty={
            <EmptyState
              icon={FileText}
              title={t('templates.emptyTitle')}
              message={t(isAdmin ? adminHint : 'templates.emptyAgent')}
              action={add}
            />
          }
        />
      )}
      {tab === 'quick' && (
        <PagedList
          source={{ items: replies, loading }}
          keyExtractor={(reply) => reply.id}
          renderItem={({ item: reply }) => (
            <ListRow
              card
              testID="quick-reply-row"
              chevron
              title={`/${reply.shortcut}`}
              subtitle={reply.body}
              onPress={() => setEditing({ reply })}
            />
          )}
          empty={
            <EmptyState
              icon={Zap}
              title={t('templates.quick.emptyTitle')}
              message={t(isAdmin ? 'templates.quick.emptyAdmin' : 'templates.emptyAgent')}
              action={add}
            />
          }
        />
      )}
      {editing?.template?.category === 'authentication' ? (
        <AuthenticationTemplate template={editing.template} onClose={close} />
      ) : (
        editing &&
        tab === 'templates' && (
          <TemplateSubmission template={editing.template} numbers={numbers} onClose={close} />
        )
      )}
      {editing && tab === 'quick' && isAdmin && <QuickReplyEditor reply={editing.reply} onClose={close} />}
      {editing?.reply && !isAdmin && (
        <Sheet title={`/${editing.reply.shortcut}`} onClose={close}>
          <Text selectable>{editing.reply.body}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
