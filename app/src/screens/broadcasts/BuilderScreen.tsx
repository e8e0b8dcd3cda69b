// The wizard that makes a broadcast, edits one that has not started, or re-targets one that has.
import { api, NAME_PLACEHOLDER } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { Button, ErrorState, Screen, Skeleton, Wizard, YStack } from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useDirectoryLoaded } from '../../hooks/selectors';
import { t } from '../../locales';
import { goBack, type ScreenProps } from '../../services/navigate';
import { AudienceStep, TemplateStep, TimeStep, VariablesStep } from './steps';
import { type Builder, type Origin, STEPS, useBuilder } from './useBuilder';

function hintFor({ step, parentId, template }: Builder): string | undefined {
  if (step === 'audience')
    return t(parentId ? 'broadcasts.builder.retargetHint' : 'broadcasts.builder.audienceHint');
  if (step !== 'variables') return undefined;
  return template?.variables
    ? t('broadcasts.builder.variablesHint', { placeholder: NAME_PLACEHOLDER })
    : t('broadcasts.builder.noVariables');
}

function BuilderWizard(origin: Origin): ReactNode {
  const builder = useBuilder(origin);
  const { step, template, choices, busy } = builder;
  const sendLabel = t(choices.later ? 'broadcasts.builder.schedule' : 'broadcasts.builder.send');
  return (
    <Wizard
      progress={{ step: STEPS.indexOf(step) + 1, steps: STEPS.length }}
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
              <Button
                large
                label={step === 'time' ? sendLabel : t('common.continue')}
                loading={busy === 'send'}
                onPress={builder.next}
              />
            </YStack>
          )}
          {step !== 'template' && (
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
