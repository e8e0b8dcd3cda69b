// One step of a guided flow: progress dots, a centred title, the step's fields and its buttons.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import { SPACE, useIsWide, usePalette, WIDTH } from '../../theme';
import { Banner } from './Banner';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

interface WizardProps {
  /** Counted from 1. Without it there are no dots. */
  progress?: { step: number; steps: number };
  title: string;
  hint?: string;
  /** A picture above the title. */
  mark?: ReactNode;
  /** Shows Back, which Android's back button also presses. */
  onBack?: () => void;
  /** A control at the top right, such as Cancel. */
  corner?: ReactNode;
  /** A failure that belongs to no one field. */
  error?: string;
  /** The step's buttons, the main one first. */
  footer?: ReactNode;
  /** Keeps the buttons in view, side by side, under a step that may be taller than the screen. */
  pinFooter?: boolean;
  children?: ReactNode;
}

const COLUMN = { width: '100%', maxWidth: WIDTH.dialog, alignSelf: 'center' } as const;

function Dots({ step, steps }: { step: number; steps: number }): ReactNode {
  return (
    <XStack role="img" aria-label={t('common.step', { step, steps })} gap={SPACE.snug}>
      {[...Array(steps).keys()].map((dot) => (
        <YStack
          key={dot}
          height={8}
          width={dot + 1 === step ? 24 : 8}
          borderRadius={4}
          backgroundColor={dot < step ? 'accent' : 'track'}
        />
      ))}
    </XStack>
  );
}

export function Wizard({
  progress,
  title,
  hint,
  mark,
  onBack,
  corner,
  error,
  footer,
  pinFooter,
  children,
}: WizardProps): ReactNode {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const wide = useIsWide();
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);

  const failure = error ? <Banner tone="danger" message={error} /> : null;
  return (
    <YStack flex={1} paddingTop={insets.top} backgroundColor="page">
      <XStack minHeight={52} paddingHorizontal={SPACE.tiny}>
        <XStack flex={1}>
          {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        </XStack>
        {progress && <Dots {...progress} />}
        <XStack flex={1} justifyContent="flex-end">
          {corner}
        </XStack>
      </XStack>
      <FormScrollView
        key={progress?.step}
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: palette.page }}
        contentContainerStyle={{
          ...COLUMN,
          gap: SPACE.large,
          padding: SPACE.wide,
          paddingTop: wide ? 48 : 16,
          paddingBottom: pinFooter ? 12 : 24 + insets.bottom,
        }}
      >
        <YStack alignItems="center" gap={SPACE.small} marginBottom={SPACE.small}>
          {mark && <YStack marginBottom={SPACE.medium}>{mark}</YStack>}
          <Text role="heading" aria-level={1} variant="display" center>
            {title}
          </Text>
          {hint ? (
            <Text variant="label" weight={400} color="muted" center>
              {hint}
            </Text>
          ) : null}
        </YStack>
        {children}
        {!pinFooter && (
          <>
            {failure}
            <YStack gap={SPACE.small} marginTop={SPACE.small}>
              {footer}
            </YStack>
          </>
        )}
      </FormScrollView>
      {pinFooter && (
        <YStack borderTopWidth={1} borderColor="divider" paddingBottom={insets.bottom}>
          <YStack {...COLUMN} gap={SPACE.small} paddingHorizontal={SPACE.wide} paddingVertical={SPACE.medium}>
            {failure}
            <XStack flexDirection="row-reverse" justifyContent="center" flexWrap="wrap" gap={SPACE.small}>
              {footer}
            </XStack>
          </YStack>
        </YStack>
      )}
    </YStack>
  );
}
