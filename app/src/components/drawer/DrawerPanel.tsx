// The drawer, dark in every theme: the workspace, its counts and channels, the screens, and the member.
import { useDrawerStatus } from '@react-navigation/drawer';
import BookUser from 'lucide-react-native/icons/book-user';
import Bot from 'lucide-react-native/icons/bot';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenRoutes } from '../../hooks/ui/useOpenRoutes';
import { t } from '../../locales';
import { openSection } from '../../services/navigate';
import { ROUTES, type RouteName } from '../../services/routes';
import { AlwaysDark, SPACE, useIsWide } from '../../theme';
import { Divider, type Glyph, IconButton, XStack, YStack } from '../ui';
import { AvailabilityButton } from './AvailabilityButton';
import { DrawerChannels } from './DrawerChannels';
import { DrawerCounts } from './DrawerCounts';
import { DrawerRow } from './DrawerRow';
import { WorkspaceSwitcher } from './WorkspaceSwitcher';

const LINKS: [RouteName, Glyph][] = [
  ['Inbox', Inbox],
  ['Contacts', BookUser],
  ['Workload', Gauge],
  ['Reports', ChartColumn],
  ['Routing', Split],
  ['AssignmentLog', ScrollText],
  ['Broadcasts', Megaphone],
  ['BotFlows', Bot],
  ['Templates', FileText],
  ['Team', Users],
];

// In a browser, a drawer that is merely off screen would still take the Tab key.
const OUT_OF_REACH = Platform.OS === 'web' && ({ display: 'none' } as const);

export const DrawerPanel = memo(function DrawerPanel({ current }: { current: RouteName }): ReactNode {
  const { top, bottom, left } = useSafeAreaInsets();
  const openRoutes = useOpenRoutes();
  const permanent = useIsWide();
  const shut = useDrawerStatus() === 'closed' && !permanent;
  const section = ROUTES[current]?.parent ?? current;
  return (
    <View
      role="navigation"
      aria-label={t('account.drawer.label')}
      style={[{ flex: 1, paddingTop: top, paddingBottom: bottom, paddingLeft: left }, shut && OUT_OF_REACH]}
    >
      <AlwaysDark>
        <YStack padding={SPACE.small} paddingBottom={SPACE.tiny}>
          <WorkspaceSwitcher />
        </YStack>
        <ScrollView contentContainerStyle={{ gap: SPACE.small, padding: SPACE.small, paddingTop: 0 }}>
          <DrawerCounts />
          <YStack>
            {LINKS.filter(([name]) => openRoutes.includes(name)).map(([name, icon]) => (
              <DrawerRow
                key={name}
                kind="link"
                icon={icon}
                label={t(`common.screens.${name}`)}
                active={name === section}
                onPress={() => openSection(name)}
              />
            ))}
          </YStack>
          <DrawerChannels />
        </ScrollView>
        <Divider />
        <XStack padding={SPACE.small} gap={SPACE.tiny}>
          <AvailabilityButton />
          <IconButton
            icon={Settings}
            label={t('common.screens.Settings')}
            color={section === 'Settings' ? 'accent' : 'muted'}
            onPress={() => openSection('Settings')}
          />
        </XStack>
      </AlwaysDark>
    </View>
  );
});
