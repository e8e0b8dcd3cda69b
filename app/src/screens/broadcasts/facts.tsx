// How a broadcast's state, audience and message are shown, wherever it appears.
import { type Broadcast, broadcastValues, type TemplateContent } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { TemplatePreview } from '../../components/templates/TemplatePreview';
import { Badge } from '../../components/ui';
import { t } from '../../locales';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<Broadcast['status'], Tone> = {
  draft: 'neutral',
  scheduled: 'warning',
  sending: 'warning',
  paused: 'danger',
  done: 'accent',
  cancelled: 'neutral',
};

export function StatusBadge({
  broadcast: { status, error, waits_until, counts },
}: {
  broadcast: Broadcast;
}): ReactNode {
  if (status === 'cancelled' && error) return <Badge label={t('broadcasts.stopped')} tone="danger" />;
  if (status === 'sending' && (error || waits_until))
    return <Badge label={t('broadcasts.waiting')} tone="warning" />;
  if (status === 'done' && counts.failed >= counts.recipients)
    return <Badge label={t('broadcasts.reachedNobody')} tone="danger" />;
  return <Badge label={t(`broadcasts.status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function audienceText({
  parent_id,
  include_tags,
  exclude_tags,
}: Pick<Broadcast, 'parent_id' | 'include_tags' | 'exclude_tags'>): string {
  const tagged = include_tags.length > 0 && t('broadcasts.tagged', { tags: include_tags.join(', ') });
  return [
    parent_id ? t('broadcasts.nonRepliers') : !tagged && t('broadcasts.everyone'),
    tagged,
    exclude_tags.length > 0 && t('broadcasts.except', { tags: exclude_tags.join(', ') }),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface MessagePreviewProps {
  template: TemplateContent;
  vars: Broadcast['vars'];
  name?: string;
  fileName?: string;
}

export function MessagePreview({ template, vars, name, fileName }: MessagePreviewProps): ReactNode {
  return (
    <TemplatePreview
      testID="broadcast-preview"
      template={template}
      values={broadcastValues(template, vars, name)}
      fileName={fileName}
    />
  );
}
