// Starts one of the flows that are switched on, in a chat.
import { api, type BotFlow } from '@team-inbox/contract';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { call } from '../../services/call';
import { toast } from '../../services/toast';
import { EmptyState, ErrorState, ListRow, Sheet, Skeleton } from '../ui';
import { flowSummary, useFlows } from './flowSummary';

interface RunWorkflowSheetProps {
  conversationId: string;
  open?: boolean;
  onClose: () => void;
}

function FlowChoices({ conversationId, onClose }: RunWorkflowSheetProps): ReactNode {
  const { data, error, refetch } = useFlows();
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={3} />;
  const flows = data.items.filter((flow) => flow.active);
  if (flows.length === 0) {
    return <EmptyState icon={Bot} title={t('bots.run.none')} message={t('bots.run.noneHint')} />;
  }

  function run({ id, name }: BotFlow): void {
    onClose();
    call(api.runBotFlow, { params: { id: conversationId }, body: { flow_id: id } }).then(
      () => toast.success(t('bots.run.started', { name })),
      toast.failure,
    );
  }
  return flows.map((flow) => (
    <ListRow
      key={flow.id}
      icon={Bot}
      title={flow.name}
      subtitle={flowSummary(flow)}
      onPress={() => run(flow)}
    />
  ));
}

export function RunWorkflowSheet({ open = true, ...props }: RunWorkflowSheetProps): ReactNode {
  return (
    open && (
      <Sheet body="rows" title={t('bots.run.title')} onClose={props.onClose}>
        <FlowChoices {...props} />
      </Sheet>
    )
  );
}
