// The wizard that makes a broadcast, edits one that is unstarted or paused, or re-targets one that has ended.
import { api, NAME_PLACEHOLDER } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { Button, ErrorState, Screen, Skeleton, Wizard, YStack } from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useDirectoryLoaded } from '../../hooks/selectors';
import { t } from '../../locales';
import { goBack, type ScreenProps } from '../../services/navigate';
import { AudienceStep, TemplateStep, TimeStep, VariablesStep } from './steps';
import { type Builder, type Origin, useBuilder } from './useBuilder';

function hintFor({ step, parentId, template }: Builder): string | undefined {
  if (step === 'audience')
    return t(parentId ? 'broadcasts.builder.retargetHint' : 'broadcasts.builder.audienceHint');
  if (step !== 'variables') return undefined;
  return template?.variables
    ? t('broadcasts.builder.variablesHint', { placeholder: NAME_PLACEHOLDER })
    : t('broadcasts.builder.noVariables');
}

function nextLabel({ step, steps, isForRest, choices }: Builder): string {
  if (step !== steps.at(-1)) return t('common.continue');
  if (isForRest) return t('broadcasts.sendToRest');
  return t(choices.later ? 'broadcasts.builder.schedule' : 'broadcasts.builder.send');
}

function BuilderWizard(origin: Origin): ReactNode {
  const builder = useBuilder(origin);
  const { step, steps, template, busy } = builder;
  return (
    <Wizard
      progress={{ step: steps.indexOf(step) + 1, steps: steps.length }}
      title={t(`broadcasts.builder.${step}`)}
      hint={hintFor(builder)}
      error={builder.error}
      onBack={builder.back}
      corner={<Button kind="quiet" label={t('common.cancel')} onPress={goBack} />}
      pinFooter
      footer={
        <>
          {builder.approved.length > 0 && (
            <YStack flexGrow={1}>
              <Button large label={nextLabel(builder)} loading={busy === 'send'} onPress={builder.next} />
            </YStack>
          )}
          {step !== 'template' && !builder.isForRest && (
            <Button
              kind="quiet"
              label={t('broadcasts.builder.saveDraft')}
              loading={busy === 'draft'}
              onPress={builder.saveDraft}
            />
          )}
        </>
      }
    >
      {step === 'template' && <TemplateStep {...builder} />}
      {template && step === 'audience' && <AudienceStep {...builder} template={template} />}
      {template && step === 'variables' && <VariablesStep {...builder} template={template} />}
      {template && step === 'time' && <TimeStep {...builder} template={template} />}
    </Wizard>
  );
}

export function BuilderScreen({ route: { params } }: ScreenProps<'BroadcastBuilder'>): ReactNode {
  const id = params?.broadcastId ?? params?.parentId;
  const { data, error, refetch } = useCall(api.getBroadcast, id ? { params: { id } } : null);
  const loaded = useDirectoryLoaded();
  if (loaded && (data || !id))
    return <BuilderWizard {...(params?.broadcastId ? { existing: data } : { parent: data })} />;
  return (
    <Screen scroll title={t('common.screens.BroadcastBuilder')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
