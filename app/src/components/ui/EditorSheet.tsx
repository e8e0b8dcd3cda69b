// A form in a sheet, headed Cancel, title, Save. It asks before losing what was typed.
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { confirmDiscard } from '../../services/confirm';
import { SPACE } from '../../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

interface EditorSheetProps extends Omit<SheetProps, 'header'> {
  onSave: () => void;
  dirty: boolean;
  saving?: boolean;
  saveLabel?: string;
  destructive?: boolean;
  /** A failure that belongs to no one field. */
  error?: string;
}

export function EditorSheet({
  onSave,
  onClose,
  dirty,
  saving,
  saveLabel = t('common.save'),
  destructive,
  error,
  ...sheet
}: EditorSheetProps): ReactNode {
  async function leave(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  const header = (
    <YStack gap={SPACE.tiny} paddingBottom={SPACE.tiny}>
      <XStack gap={SPACE.tiny} paddingHorizontal={SPACE.tiny}>
        <Button kind="quiet" label={t('common.cancel')} onPress={leave} />
        <Text role="heading" aria-level={2} variant="heading" center grow numberOfLines={2}>
          {sheet.title}
        </Text>
        <Button
          kind={destructive ? 'dangerPlain' : 'plain'}
          label={saveLabel}
          loading={saving}
          onPress={onSave}
        />
      </XStack>
      {error ? <Banner strip tone="danger" message={error} /> : null}
    </YStack>
  );
  return <Sheet {...sheet} header={header} onClose={leave} />;
}
