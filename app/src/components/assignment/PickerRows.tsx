// The rows of the picker of people. What they say is live, so it keeps to one line and never changes their height.
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { Carried } from '../../hooks/assignment/useWorkload';
import { useMember, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { type Glyph, Icon, ListRow, type ListRowProps, Text, YStack } from '../ui';
import { MemberAvatar } from './MemberAvatar';
import { availabilityText, isAtLimit, loadText } from './memberFacts';

interface ChoiceProps extends Pick<ListRowProps, 'disabled' | 'onPress'> {
  chosen: boolean;
}

interface Facts {
  facts: string;
  warning?: string | false;
}

function ChoiceRow({ chosen, facts, warning, ...row }: ChoiceProps & Facts & ListRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="radio"
      aria-checked={chosen}
      selected={chosen}
      trailing={<YStack width={20}>{chosen && <Icon icon={Check} color="accent" />}</YStack>}
    >
      <Text variant="small" color="muted" numberOfLines={1}>
        {warning && (
          <Text variant="small" weight={600} color={chosen ? 'text' : 'warning'}>{`${warning} · `}</Text>
        )}
        {facts}
      </Text>
    </ListRow>
  );
}

export function PlaceRow({ icon, ...row }: ChoiceProps & Facts & { title: string; icon: Glyph }): ReactNode {
  const leading = (
    <YStack padding={SPACE.small} borderRadius={18} backgroundColor="track">
      <Icon icon={icon} size={20} />
    </YStack>
  );
  return <ChoiceRow {...row} leading={leading} />;
}

interface PersonRowProps extends ChoiceProps {
  memberId: string;
  carried: Carried | undefined;
  hasNamesake: boolean;
}

export function PersonRow({ memberId, carried, hasNamesake, disabled, ...row }: PersonRowProps): ReactNode {
  const member = useMember(memberId);
  const isMe = useMyId() === memberId;
  if (!member) return null;
  const hasLeft = member.status !== 'active';
  const facts = [availabilityText(member), carried && loadText(carried)].filter(Boolean).join(' · ');
  const fullness = carried && isAtLimit(carried) && t('assignment.atLimit');
  return (
    <ChoiceRow
      {...row}
      disabled={disabled || hasLeft}
      leading={<MemberAvatar member={member} />}
      title={isMe ? t('assignment.me') : member.display_name}
      subtitle={hasNamesake && !isMe ? member.email : undefined}
      facts={hasLeft ? t('assignmentLog.removed') : facts}
      warning={member.not_responding ? t('assignment.notResponding') : fullness}
    />
  );
}
