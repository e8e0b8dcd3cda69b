// A screen's top bar: menu or back, the title with its status dot, and actions.
import { NavigationRouteContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ReactNode, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import { goBack, openDrawer } from '../../services/navigate';
import { ROUTES, type RouteName } from '../../services/routes';
import { SPACE, type Tone, useIsWide } from '../../theme';
import { StatusDot } from './Badge';
import { IconButton } from './Button';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

export const HEADER_HEIGHT = 52;

export interface HeaderProps {
  /** Text, or a control of the screen's own such as a switcher. */
  title: ReactNode;
  subtitle?: string;
  status?: { tone: Tone; label: string };
  /** By default the drawer's screens get the menu, and the others Back. */
  leading?: 'menu' | 'back' | 'none';
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  status,
  leading,
  onBack = goBack,
  actions,
}: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const drawerIsPermanent = useIsWide();
  const route = use(NavigationRouteContext);
  const wanted = leading ?? (route && ROUTES[route.name as RouteName]?.parent ? 'back' : 'menu');
  const button = wanted === 'menu' && drawerIsPermanent ? 'none' : wanted;
  return (
    <YStack paddingTop={top} borderBottomWidth={1} borderColor="divider">
      <XStack
        minHeight={HEADER_HEIGHT}
        gap={SPACE.tiny}
        paddingLeft={button === 'none' ? 16 : 4}
        paddingRight={SPACE.tiny}
      >
        {button === 'menu' && <IconButton icon={Menu} label={t('common.menu')} onPress={openDrawer} />}
        {button === 'back' && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        <YStack flex={1}>
          <XStack gap={SPACE.small}>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                aria-level={1}
                variant="heading"
                numberOfLines={1}
                style={{ flexShrink: 1 }}
              >
                {title}
              </Text>
            ) : (
              title
            )}
            {status && <StatusDot {...status} />}
          </XStack>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </YStack>
        {actions}
      </XStack>
    </YStack>
  );
}
