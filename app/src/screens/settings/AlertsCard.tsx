// Notification preferences, this device's permission, and a test.
import { type AlertPreferences, api, NotificationKind, type ReachTest } from '@team-inbox/contract';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useRef, useState } from 'react';
import {
  Banner,
  Button,
  Card,
  Divider,
  SelectField,
  Sheet,
  SwitchRow,
  Text,
  toggled,
  XStack,
  YStack,
} from '../../components/ui';
import { usePushPermission } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { canOpenPushSettings, openPushSettings, requestPushPermission } from '../../services/push';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { ReachResults } from './ReachResults';

const KINDS = NotificationKind.exclude(['server', 'test']).options;

function PermissionBanner(): ReactNode {
  switch (usePushPermission()) {
    case 'unknown':
      return null;
    case 'granted':
      return <Banner tone="accent" message={t('settings.alerts.granted')} />;
    case 'unsupported':
      return <Banner message={t('settings.alerts.unsupported')} />;
    case 'undetermined':
      return (
        <Banner
          message={t('settings.alerts.undetermined')}
          action={{ label: t('settings.alerts.turnOn'), onPress: requestPushPermission }}
        />
      );
    case 'denied':
      if (!canOpenPushSettings)
        return <Banner tone="warning" message={t('settings.alerts.deniedInBrowser')} />;
      return (
        <Banner
          tone="warning"
          message={t('settings.alerts.denied')}
          action={{ label: t('settings.alerts.openSettings'), onPress: openPushSettings }}
        />
      );
  }
}

/** Switches move at once. Saves go one after another, so the last press wins, and a failure moves them back. */
function useEagerPreferences(
  saved: AlertPreferences,
): [AlertPreferences, (change: Partial<AlertPreferences>) => void] {
  const [wanted, setWanted] = useState<AlertPreferences | null>(null);
  const saves = useRef<Promise<unknown>>(Promise.resolve());
  const shown = wanted ?? saved;
  function change(body: Partial<AlertPreferences>): void {
    const next = { ...shown, ...body };
    setWanted(next);
    saves.current = saves.current
      .then(() => call(api.updatePreferences, { body }))
      .catch(toast.failure)
      .then(() => setWanted((latest) => (latest === next ? null : latest)));
  }
  return [shown, change];
}

export function AlertsCard({ preferences }: { preferences: AlertPreferences }): ReactNode {
  // A profile that 0.1.0 saved has neither of the last two.
  const [{ muted_kinds, show_previews, sound = true, mail = true }, change] =
    useEagerPreferences(preferences);
  const [choosing, setChoosing] = useState(false);
  const [testing, setTesting] = useState(false);
  const [tested, setTested] = useState<ReachTest | null>(null);
  const on = KINDS.filter((kind) => !muted_kinds.includes(kind)).length;

  async function sendTest(): Promise<void> {
    setTesting(true);
    setTested(null);
    await call(api.sendTestNotification, {}).then(setTested, toast.failure);
    setTesting(false);
  }

  return (
    <Card title={t('settings.alerts.title')} icon={Bell}>
      <PermissionBanner />
      <SelectField
        label={t('settings.alerts.choose')}
        value={
          on === KINDS.length
            ? t('settings.alerts.allKinds')
            : t('settings.alerts.someKinds', { on, all: KINDS.length })
        }
        onPress={() => setChoosing(true)}
      />
      <SwitchRow
        label={t('settings.alerts.previews')}
        hint={t('settings.alerts.previewsHint')}
        value={show_previews}
        onChange={(show) => change({ show_previews: show })}
      />
      <SwitchRow label={t('settings.alerts.sound')} value={sound} onChange={(on) => change({ sound: on })} />
      <SwitchRow
        label={t('settings.alerts.mail')}
        hint={t('settings.alerts.mailHint')}
        value={mail}
        onChange={(on) => change({ mail: on })}
      />
      <Divider />
      <YStack>
        <XStack gap={SPACE.small}>
          <Text role="heading" aria-level={3} weight={600} grow>
            {t('notifications.reach.title')}
          </Text>
          <Button kind="plain" label={t('settings.alerts.test')} loading={testing} onPress={sendTest} />
        </XStack>
        <Text variant="small" color="muted">
          {t('notifications.reach.ways')}
        </Text>
      </YStack>
      {tested && <ReachResults test={tested} />}
      <Sheet open={choosing} title={t('settings.alerts.choose')} onClose={() => setChoosing(false)}>
        <YStack gap={SPACE.tiny}>
          {KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              label={t(`settings.alerts.kinds.${kind}`)}
              value={!muted_kinds.includes(kind)}
              onChange={() => change({ muted_kinds: toggled(muted_kinds, kind) })}
            />
          ))}
        </YStack>
      </Sheet>
    </Card>
  );
}
