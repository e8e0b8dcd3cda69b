// The keyboard shortcuts, and the switch for those of a single key.
import type { ReactNode } from 'react';
import { ALT, keyFor, SEND_AND_ARCHIVE_KEYS, type Shortcut, SINGLE_KEYS } from '../../hooks/keys/shortcuts';
import { usePreference } from '../../hooks/selectors';
import { t } from '../../locales';
import { setPreferences } from '../../services/client';
import { SPACE } from '../../theme';
import { GroupLabel, SwitchRow, Text, XStack, YStack } from '../ui';

function Line({ label, keys }: { label: string; keys: string[] }): ReactNode {
  return (
    <XStack gap={SPACE.tiny}>
      <Text variant="label" weight={400} grow>
        {label}
      </Text>
      {keys.map((key) => (
        <YStack
          key={key}
          minWidth={24}
          paddingHorizontal={SPACE.snug}
          paddingVertical={SPACE.hair}
          borderRadius={6}
          backgroundColor="track"
        >
          <Text variant="small" weight={600} center>
            {key}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}

export function ShortcutList(): ReactNode {
  const singleKeysOff = usePreference('singleKeysOff');
  return (
    <>
      <YStack gap={SPACE.snug}>
        <GroupLabel>{t('triage.keys.anywhere')}</GroupLabel>
        <Line label={t('triage.sendAndArchive')} keys={SEND_AND_ARCHIVE_KEYS} />
        <Line label={t('triage.keys.nextChat')} keys={[ALT, '↓']} />
        <Line label={t('triage.keys.previousChat')} keys={[ALT, '↑']} />
        <Line label={t('triage.keys.leaveField')} keys={['Esc']} />
      </YStack>
      <YStack gap={SPACE.snug}>
        <GroupLabel>{t('triage.keys.single')}</GroupLabel>
        {(Object.keys(SINGLE_KEYS) as Shortcut[]).map((name) => (
          <Line key={name} label={t(`triage.keys.${name}`)} keys={[keyFor(name)]} />
        ))}
      </YStack>
      <SwitchRow
        label={t('triage.keys.singleOn')}
        value={!singleKeysOff}
        onChange={(on) => setPreferences({ singleKeysOff: !on })}
      />
    </>
  );
}
