// An admin archives every chat that has been quiet since a date, knowing first how many those are.
import { api, DAY } from '@team-inbox/contract';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useState } from 'react';
import { useCall } from '../../../hooks/data/useCall';
import { t } from '../../../locales';
import { call } from '../../../services/call';
import { toast } from '../../../services/toast';
import { Button, DateTimeField, ErrorState, SwitchRow } from '../../ui';

const SUGGESTED_DAYS = 30;

export function QuietChatsForm({ onDone }: { onDone(): void }): ReactNode {
  const [day, setDay] = useState<Date | null>(() => new Date(Date.now() - SUGGESTED_DAYS * DAY));
  const [includeWaiting, setIncludeWaiting] = useState(false);
  const [archiving, setArchiving] = useState(false);
  const since = day && startOfDay(day) <= new Date() ? startOfDay(day).toISOString() : null;
  const { data, error, loading, refetch } = useCall(api.countQuiet, since ? { query: { since } } : null);
  const { settled = 0, waiting = 0 } = data ?? {};
  const count = settled + (includeWaiting ? waiting : 0);

  async function archive(): Promise<void> {
    if (!since) return;
    setArchiving(true);
    await call(api.archiveQuiet, { body: { since, include_waiting: includeWaiting } }).then(
      ({ finished }) => {
        toast.success(t(finished ? 'triage.quiet.done' : 'triage.quiet.started'));
        onDone();
      },
      toast.failure,
    );
    setArchiving(false);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('triage.quiet.since')}
        hint={t('triage.quiet.hint')}
        error={since ? undefined : t('triage.quiet.badDate')}
        value={day}
        max={new Date()}
        onChange={setDay}
      />
      {waiting > 0 && (
        <SwitchRow
          label={t('triage.quiet.waiting', { count: waiting })}
          value={includeWaiting}
          onChange={setIncludeWaiting}
        />
      )}
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Button
          label={loading ? t('inbox.action.archive') : t('triage.quiet.confirm', { count })}
          disabled={count === 0}
          loading={loading || archiving}
          onPress={archive}
        />
      )}
    </>
  );
}
