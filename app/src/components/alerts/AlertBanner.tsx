// The banner for new alerts. It sits at the top, clear of toasts and the composer, and takes no focus.
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import { alertBanner, useAlertBanner } from '../../services/alertBanner';
import { haptic } from '../../services/haptics';
import { openAlert } from '../../services/openAlert';
import type { PushPayload } from '../../services/pushTypes';
import { AlwaysDark, FLOATING_SHADOW, PALETTES, RADIUS, SPACE, useIsWide } from '../../theme';
import { HEADER_HEIGHT, IconButton, Tappable, Text } from '../ui';
import { AlertIcon } from './AlertIcon';

const VISIBLE_MS = 5000;
const WIDE_WIDTH = 380;
const MARGIN = 8;
const TITLES_SHOWN = 4;

function summarise(pushes: PushPayload[]): Omit<PushPayload, 'id'> | undefined {
  if (pushes.length <= 1) return pushes[0];
  const newest = pushes.slice(-TITLES_SHOWN).reverse();
  const title = t('notifications.several', { count: pushes.length });
  return { kind: 'summary', target: {}, title, body: newest.map((push) => push.title).join(' · ') };
}

export function AlertBanner(): ReactNode {
  const pushes = useAlertBanner((state) => state.pushes);
  const { top, left, right } = useSafeAreaInsets();
  const place = useIsWide()
    ? { top: top + HEADER_HEIGHT + MARGIN, width: WIDE_WIDTH }
    : { top: top + MARGIN / 2, left: left + MARGIN };
  useEffect(
    () =>
      useAlertBanner.subscribe((state, previous) => {
        if (state.rush === previous.rush) return;
        haptic('medium');
        AccessibilityInfo.announceForAccessibility(summarise(state.pushes)?.title ?? '');
      }),
    [],
  );
  useEffect(() => {
    if (pushes.length === 0) return;
    const timer = setTimeout(alertBanner.clear, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [pushes]);

  const shown = summarise(pushes);
  return (
    // Always there, since a screen reader speaks only what is added to a region that it knows.
    <View role="log" style={{ position: 'absolute', right: right + MARGIN, ...place }}>
      {shown && (
        <View testID="alert-banner" style={styles.card}>
          <AlwaysDark>
            <Tappable
              style={styles.content}
              onPress={() => {
                alertBanner.clear();
                openAlert(shown.target);
              }}
            >
              <AlertIcon kind={shown.kind} />
              <View style={styles.lines}>
                <Text variant="label" weight={600} numberOfLines={2} style={styles.start}>
                  {shown.title}
                </Text>
                {shown.body ? (
                  <Text variant="small" color="muted" numberOfLines={1} style={styles.start}>
                    {shown.body}
                  </Text>
                ) : null}
              </View>
            </Tappable>
            <IconButton icon={X} color="muted" label={t('notifications.hide')} onPress={alertBanner.close} />
          </AlwaysDark>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.tiny,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: PALETTES.dark.inputBorder,
    backgroundColor: PALETTES.dark.card,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    padding: SPACE.small,
    borderRadius: RADIUS.large,
  },
  lines: { flex: 1 },
  // Right-to-left text stays beside its icon.
  start: { textAlign: 'left' },
});
