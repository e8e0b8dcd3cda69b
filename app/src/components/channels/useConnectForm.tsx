// The form that connects a channel, shared by Onboarding and Channels.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type Channel, ChannelKind, connectChannelBody } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCall } from '../../hooks/data/useCall';
import { type Submission, useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { emptyAsAbsent } from '../../utils/emptyAsAbsent';
import { CHANNEL_KINDS, ControlledField, SECRET_INPUT, Segmented, VERBATIM_INPUT } from '../ui';

const KIND_OPTIONS = ChannelKind.options.map((value) => ({ value, label: CHANNEL_KINDS[value].label }));
const { label, app_secret } = connectChannelBody.shape;
const schema = connectChannelBody.extend({
  label: emptyAsAbsent(label),
  app_secret: emptyAsAbsent(app_secret),
});

export function useConnectForm(onConnected: (channel: Channel) => void): {
  fields: ReactNode;
  submit: Submission;
} {
  const needsSecret = useCall(api.channelSetup, {}).data?.needs_app_secret;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { kind: 'whatsapp', external_id: '', credential: '', app_secret: '', label: '' },
  });
  const submit = useSubmit(form, async (body) => onConnected(await call(api.connectChannel, { body })));
  const kind = form.watch('kind') ?? 'whatsapp';
  const shared = { control: form.control, onSubmitEditing: submit.onSave };
  const fields = (
    <>
      <Segmented
        kind="choice"
        label={t('settings.channels.kind')}
        options={KIND_OPTIONS}
        value={kind}
        onChange={(chosen) => form.setValue('kind', chosen)}
      />
      <ControlledField
        {...shared}
        {...VERBATIM_INPUT}
        name="external_id"
        label={t(`settings.channels.id.${kind}`)}
        hint={t(`settings.channels.idHint.${kind}`)}
      />
      <ControlledField
        {...shared}
        {...SECRET_INPUT}
        name="credential"
        label={t('settings.channels.credential')}
        hint={t('settings.channels.credentialHint')}
      />
      {(needsSecret || form.formState.errors.app_secret) && (
        <ControlledField
          {...shared}
          {...SECRET_INPUT}
          name="app_secret"
          label={t('settings.channels.appSecret')}
          hint={t('settings.channels.appSecretHint')}
        />
      )}
      <ControlledField
        {...shared}
        name="label"
        label={t('settings.channels.labelOptional')}
        hint={t('settings.channels.labelHint')}
      />
    </>
  );
  return { fields, submit };
}
