// The four steps of the builder.
import {
  api,
  BroadcastAudience,
  broadcastValues,
  HOUR,
  LIMITS,
  type Template,
  templateSlots,
} from '@team-inbox/contract';
import { startOfHour } from 'date-fns/startOfHour';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { uploadFile } from '../../client/delivery';
import { SegmentChips, TagFilterFields, useSegments } from '../../components/contacts/tagFilter';
import { slotLabel, TemplateFields } from '../../components/templates/TemplateFields';
import {
  Banner,
  Card,
  ChipRow,
  DateTimeField,
  EmptyState,
  ErrorState,
  Field,
  PickerSheet,
  Segmented,
  SelectField,
  Spinner,
  Text,
  TextField,
} from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useChannels } from '../../hooks/selectors';
import { t } from '../../locales';
import { client } from '../../services/client';
import { openSection } from '../../services/navigate';
import type { StagedFile } from '../../stores/slices/outbox';
import { formatNumber } from '../../utils/format';
import { audienceText, MessagePreview } from './facts';
import { type Builder, fallbackProblem, greetsByName, headerFile, valueProblem } from './useBuilder';

type StepProps = Builder & { template: Template };

const REASONS = BroadcastAudience.shape.left_out.keyof().options;

export function TemplateStep({ approved, template, choose, blocked }: Builder): ReactNode {
  const [picking, setPicking] = useState(false);
  const channels = useChannels();
  const origin = ({ channel_id, language }: Template): string =>
    [channels.find((channel) => channel.id === channel_id)?.label, language].join(' · ');
  if (approved.length === 0) {
    return (
      <EmptyState
        icon={FileText}
        title={t('broadcasts.builder.noTemplatesTitle')}
        message={t('broadcasts.builder.noTemplatesMessage')}
        action={{ label: t('broadcasts.builder.openTemplates'), onPress: () => openSection('Templates') }}
      />
    );
  }
  return (
    <>
      <SelectField
        label={t('broadcasts.builder.templateLabel')}
        value={template?.name}
        hint={template && origin(template)}
        error={blocked ? t('broadcasts.builder.pickTemplate') : undefined}
        onPress={() => setPicking(true)}
      />
      {template && <MessagePreview template={template} vars={{}} />}
      <PickerSheet
        open={picking}
        title={t('broadcasts.builder.template')}
        options={approved.map((one) => ({
          value: one.id,
          label: one.name,
          hint: `${origin(one)}\n${one.body}`,
        }))}
        selected={template?.id}
        onPick={(templateId) => choose({ templateId })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function AudienceCount({ template, choices, parentId, step }: StepProps): ReactNode {
  const query = { channel_id: template.channel_id, ...choices.filter, parent_id: parentId };
  const { data, error, refetch } = useCall(api.countAudience, { query });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <Card testID="audience">
      {data ? (
        <Text variant="heading">
          {t('broadcasts.builder.willGet', { count: data.recipients, number: formatNumber(data.recipients) })}
        </Text>
      ) : (
        <Spinner />
      )}
      {step === 'time' && <Text>{audienceText({ ...choices.filter, parent_id: parentId ?? null })}</Text>}
      {REASONS.filter((reason) => data?.left_out[reason]).map((reason) => (
        <Text key={reason} variant="small" color="muted">
          {t(`broadcasts.builder.leftOut.${reason}`, { number: formatNumber(data?.left_out[reason] ?? 0) })}
        </Text>
      ))}
      {data?.spread && (
        <Banner
          tone="warning"
          message={t('broadcasts.builder.spread', {
            days: formatNumber(data.spread.days),
            limit: formatNumber(data.spread.daily_limit),
            today: formatNumber(data.spread.today),
          })}
        />
      )}
    </Card>
  );
}

export function AudienceStep(props: StepProps): ReactNode {
  const { segments } = useSegments();
  const filter = {
    value: props.choices.filter,
    onChange: (value: typeof props.choices.filter) => props.choose({ filter: value }),
  };
  return (
    <>
      {segments.length > 0 && (
        <Field label={t('contacts.segments.title')}>
          <ChipRow>
            <SegmentChips segments={segments} {...filter} />
          </ChipRow>
        </Field>
      )}
      <TagFilterFields {...filter} />
      <AudienceCount {...props} />
    </>
  );
}

function Preview({ template, choices }: StepProps): ReactNode {
  return (
    <Field label={t('broadcasts.builder.preview')}>
      <MessagePreview
        template={template}
        vars={choices.vars}
        name={t('broadcasts.builder.sampleName')}
        fileName={headerFile(template, choices)?.name}
      />
    </Field>
  );
}

export function VariablesStep(props: StepProps): ReactNode {
  const { template, choices, choose, blocked } = props;
  const tidied = broadcastValues(template, choices.vars);
  const typed = new Map(Object.entries(choices.vars));
  async function upload(staged: StagedFile): Promise<void> {
    choose({
      file: { id: await uploadFile(client, staged), name: staged.file.name, templateId: template.id },
    });
  }
  return (
    <>
      <TemplateFields
        template={template}
        values={templateSlots(template).map(({ key }, place) => typed.get(key) ?? tidied[place] ?? '')}
        onChange={(key, value) => choose({ vars: { ...choices.vars, [key]: value } })}
        labelOf={(slot) =>
          slot.part === 'body'
            ? t('broadcasts.builder.variable', { variable: `{{${slot.name}}}` })
            : slotLabel(slot)
        }
        problemOf={valueProblem}
        fileName={headerFile(template, choices)?.name}
        onFile={upload}
        checking={blocked}
      />
      {greetsByName(template, choices.vars) && (
        <TextField
          label={t('broadcasts.builder.nameFallback')}
          maxLength={LIMITS.nameChars}
          error={blocked ? fallbackProblem(choices.nameFallback) : undefined}
          value={choices.nameFallback}
          onChangeText={(nameFallback) => choose({ nameFallback })}
        />
      )}
      <Preview {...props} />
    </>
  );
}

export function TimeStep(props: StepProps): ReactNode {
  const { choices, choose, blocked } = props;
  return (
    <>
      <Segmented
        kind="choice"
        label={t('broadcasts.when')}
        options={[
          { value: 'now', label: t('broadcasts.builder.now') },
          { value: 'later', label: t('broadcasts.builder.later') },
        ]}
        value={choices.later ? 'later' : 'now'}
        onChange={(when) =>
          choose({ later: when === 'later', sendAt: choices.sendAt ?? startOfHour(Date.now() + 2 * HOUR) })
        }
      />
      {choices.later && (
        <DateTimeField
          label={t('broadcasts.builder.sendAt')}
          error={blocked ? t('broadcasts.builder.badTime') : undefined}
          min={new Date()}
          max={new Date(Date.now() + LIMITS.scheduleMaxMs)}
          value={choices.sendAt}
          onChange={(sendAt) => choose({ sendAt })}
        />
      )}
      <Preview {...props} />
      <AudienceCount {...props} />
    </>
  );
}
