// The chats that a bulk move left where they were, each with the reason.
import type { ReactNode } from 'react';
import type { BulkResult } from '../../client/chatActions';
import { t } from '../../locales';
import { Badge, Button, ListRow, Sheet } from '../ui';

export function BulkResultsSheet({
  results,
  onClose,
}: {
  results: readonly BulkResult[];
  onClose: () => void;
}): ReactNode {
  const moved = results.filter((result) => result.moved).length;
  const refused = results.filter((result) => result.error);
  return (
    <Sheet
      body="rows"
      title={t('assignment.results.title', { moved, count: results.length })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {refused.map(({ id, conversation, error }) => (
        <ListRow
          key={id}
          title={conversation?.contact.name ?? t('assignment.results.unknownChat')}
          subtitle={error?.message}
          trailing={<Badge tone="danger" label={t('assignment.results.notMoved')} />}
        />
      ))}
    </Sheet>
  );
}
