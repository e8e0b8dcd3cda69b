// A value to paste somewhere else, with a button that copies it.
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { t } from '../locales';
import { toast } from '../services/toast';
import { RADIUS, SPACE } from '../theme';
import { Field, IconButton, Text, XStack } from './ui';

export function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  const copy = (): Promise<void> =>
    setStringAsync(value).then(() => toast.success(t('common.copied')), toast.failure);
  return (
    <Field label={label}>
      <XStack paddingLeft={SPACE.medium} borderRadius={RADIUS.medium} backgroundColor="hovered">
        <Text selectable variant="small" grow style={{ paddingVertical: SPACE.small }}>
          {value}
        </Text>
        <IconButton icon={Copy} color="muted" label={t('common.copyNamed', { name: label })} onPress={copy} />
      </XStack>
    </Field>
  );
}
