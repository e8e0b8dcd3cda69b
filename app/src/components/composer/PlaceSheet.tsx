// A place to send: where the device is, or any coordinates, such as the shop's.
import { zodResolver } from '@hookform/resolvers/zod';
import { Place } from '@team-inbox/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { currentPlace } from '../../services/location';
import { explainFailure, PermissionDenied } from '../../services/permissions';
import { toast } from '../../services/toast';
import { Button, ControlledField, EditorSheet, VERBATIM_INPUT } from '../ui';
import { readCoordinates } from './coordinates';
import type { ComposerSheetProps } from './sheetProps';

const placeForm = Place.pick({ name: true, address: true }).extend({
  point: z
    .string()
    .transform(readCoordinates)
    .pipe(z.custom<Place>((point) => point !== null, t('chat.place.badCoordinates'))),
});

export function PlaceSheet({ composer, onClose }: ComposerSheetProps): ReactNode {
  const [locating, setLocating] = useState(false);
  const form = useForm({
    resolver: zodResolver(placeForm),
    defaultValues: { point: '', name: '', address: '' },
  });
  const submit = useSubmit(form, async ({ point, name, address }) => {
    const location = { ...point, name: name?.trim() || undefined, address: address?.trim() || undefined };
    if (await composer.sendOther({ kind: 'location', location })) onClose();
  });

  async function locate(): Promise<void> {
    setLocating(true);
    try {
      const { latitude, longitude } = await currentPlace();
      form.setValue('point', `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`, { shouldValidate: true });
    } catch (error) {
      if (error instanceof PermissionDenied) explainFailure(error);
      else toast.error(t('chat.place.notFound'));
    }
    setLocating(false);
  }

  const { control } = form;
  return (
    <EditorSheet
      title={t('chat.attach.location')}
      saveLabel={t(composer.sendAt ? 'chat.composer.sendLater' : 'chat.composer.send')}
      onClose={onClose}
      {...submit}
    >
      <Button
        kind="tinted"
        icon={LocateFixed}
        label={t('chat.place.here')}
        loading={locating}
        onPress={locate}
      />
      <ControlledField
        control={control}
        name="point"
        label={t('chat.place.coordinates')}
        hint={t('chat.place.coordinatesHint')}
        {...VERBATIM_INPUT}
      />
      <ControlledField control={control} name="name" label={t('chat.place.name')} />
      <ControlledField control={control} name="address" label={t('chat.place.address')} />
    </EditorSheet>
  );
}
