// The customer's details: beside the chat where there is room, and otherwise in a sheet.
import type { Conversation } from '@team-inbox/contract';
import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import { memo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, IconButton, Sheet, Text, XStack, YStack } from '../../../components/ui';
import { keyFor } from '../../../hooks/keys/shortcuts';
import { useChat } from '../../../hooks/selectors';
import { t } from '../../../locales';
import { setPreferences } from '../../../services/client';
import { SPACE } from '../../../theme';
import { addressOf } from '../addressOf';
import { CustomerDetails } from './CustomerDetails';

const SHARE_OF_WINDOW = 0.19;
const WIDEST = 340;

/** In full and ready to copy, since the header cuts it short. */
function Address({ chat }: { chat: Conversation }): ReactNode {
  const address = addressOf(chat);
  if (!address) return null;
  return (
    <Text selectable color="muted">
      {address}
    </Text>
  );
}

export const CustomerPanel = memo(function CustomerPanel({
  chatId,
}: {
  chatId: string | undefined;
}): ReactNode {
  const chat = useChat(chatId);
  const width = Math.min(WIDEST, Math.round(useWindowDimensions().width * SHARE_OF_WINDOW));
  const { top, bottom } = useSafeAreaInsets();
  return (
    <YStack testID="customer" width={width} paddingTop={top} borderLeftWidth={1} borderColor="divider">
      <XStack
        minHeight={HEADER_HEIGHT + 1}
        paddingLeft={SPACE.large}
        paddingRight={SPACE.tiny}
        borderBottomWidth={1}
        borderColor="divider"
      >
        <Text role="heading" aria-level={2} variant="heading" grow>
          {t('triage.customer.title')}
        </Text>
        <IconButton
          icon={PanelRightClose}
          color="muted"
          label={t('triage.customer.hide')}
          keys={keyFor('customer')}
          onPress={() => setPreferences({ customerHidden: true })}
        />
      </XStack>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACE.large, padding: SPACE.large, paddingBottom: 16 + bottom }}
      >
        {chat && (
          <>
            <YStack>
              <Text selectable weight={600} style={{ textAlign: 'left' }}>
                {chat.contact.name}
              </Text>
              <Address chat={chat} />
            </YStack>
            <CustomerDetails key={chat.id} chat={chat} />
          </>
        )}
      </ScrollView>
    </YStack>
  );
});

export function CustomerSheet({ chat, onClose }: { chat: Conversation; onClose(): void }): ReactNode {
  return (
    <Sheet title={chat.contact.name} onClose={onClose}>
      <Address chat={chat} />
      <CustomerDetails chat={chat} onLeave={onClose} />
    </Sheet>
  );
}
