// Settings: the member's own, then the workspace's for those who may change them.
import Constants from 'expo-constants';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Palette from 'lucide-react-native/icons/palette';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { SignOutButton } from '../../components/assignment/SignOutButton';
import { NameSheet } from '../../components/NameSheet';
import { Avatar, Card, ListRow, Screen, Segmented, SwitchRow, Text } from '../../components/ui';
import { useIsAdmin, useMe, usePreference, useServerUrl } from '../../hooks/selectors';
import { t } from '../../locales';
import { setPreferences } from '../../services/client';
import { AlertsCard } from './AlertsCard';
import { WorkspaceCard } from './WorkspaceCard';

const THEMES = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: t(`settings.appearance.${value}`),
}));

export function SettingsScreen(): ReactNode {
  const me = useMe();
  const admin = useIsAdmin();
  const server = useServerUrl();
  const theme = usePreference('theme');
  const haptics = usePreference('haptics');
  const incognito = usePreference('incognito');
  const [naming, setNaming] = useState(false);
  if (!me) return null;
  return (
    <Screen scroll title={t('common.screens.Settings')}>
      <Card flush>
        <ListRow
          chevron
          leading={<Avatar id={me.id} name={me.display_name} size={48} />}
          title={me.display_name}
          subtitle={`${me.email} · ${t(`common.role.${me.role}`)}`}
          onPress={() => setNaming(true)}
        />
      </Card>
      {admin && <WorkspaceCard isOwner={me.role === 'owner'} />}
      <AlertsCard preferences={me.preferences} />
      <Card title={t('settings.privacy.title')} icon={EyeOff}>
        <SwitchRow
          label={t('settings.privacy.incognito')}
          hint={t('settings.privacy.incognitoHint')}
          value={incognito}
          onChange={(on) => setPreferences({ incognito: on })}
        />
      </Card>
      <Card title={t('settings.appearance.title')} icon={Palette}>
        <Segmented
          kind="choice"
          label={t('settings.appearance.title')}
          options={THEMES}
          value={theme}
          onChange={(chosen) => setPreferences({ theme: chosen })}
        />
        {Platform.OS !== 'web' && (
          <SwitchRow
            label={t('settings.appearance.haptics')}
            hint={t('settings.appearance.hapticsHint')}
            value={haptics}
            onChange={(on) => setPreferences({ haptics: on })}
          />
        )}
      </Card>
      <SignOutButton me={me} />
      <Text variant="caption" color="muted" center selectable>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '', server })}
      </Text>
      {naming && <NameSheet me={me} onClose={() => setNaming(false)} />}
    </Screen>
  );
}
