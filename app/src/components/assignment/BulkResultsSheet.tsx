// What became of each chat in a bulk move that did not wholly succeed. The refused come first.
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
  const moved = results.filter((result) => !result.error);
  return (
    <Sheet
      body="rows"
      title={t('assignment.results.title', { moved: moved.length, count: results.length })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {[...results.filter((result) => result.error), ...moved].map(({ id, conversation, error }) => (
        <ListRow
          key={id}
          title={conversation?.contact.name ?? t('assignment.results.unknownChat')}
          subtitle={error?.message}
          trailing={
            <Badge
              tone={error ? 'danger' : 'accent'}
              label={t(error ? 'assignment.results.notMoved' : 'assignment.results.moved')}
            />
          }
        />
      ))}
    </Sheet>
  );
}
