// The member and their availability, which they change from here.
import { type ReactNode, useState } from 'react';
import { useMe } from '../../hooks/selectors';
import { RADIUS, SPACE, TARGET } from '../../theme';
import { AvailabilitySheet } from '../assignment/AvailabilitySheet';
import { availabilityText } from '../assignment/memberFacts';
import { AVAILABILITY_TONES, Avatar, StatusDot, Tappable, Text, XStack, YStack } from '../ui';

export function AvailabilityButton(): ReactNode {
  const me = useMe();
  const [choosing, setChoosing] = useState(false);
  if (!me) return null;
  return (
    <>
      <Tappable
        testID="own-availability"
        aria-haspopup="dialog"
        onPress={() => setChoosing(true)}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: SPACE.medium,
          minHeight: TARGET,
          paddingHorizontal: SPACE.small,
          borderRadius: RADIUS.small,
        }}
      >
        <Avatar id={me.id} name={me.display_name} size={32} />
        <YStack flex={1}>
          <Text variant="small" weight={600} numberOfLines={1}>
            {me.display_name}
          </Text>
          <XStack gap={SPACE.snug}>
            <StatusDot tone={AVAILABILITY_TONES[me.availability]} />
            <Text variant="caption" color="muted" grow numberOfLines={1}>
              {availabilityText(me)}
            </Text>
          </XStack>
        </YStack>
      </Tappable>
      <AvailabilitySheet memberId={me.id} open={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
