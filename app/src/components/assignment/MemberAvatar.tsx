// A member's avatar, marked with their availability.
import type { Member } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { AVAILABILITY_TONES, Avatar, StatusDot } from '../ui';

export function MemberAvatar({ member, size = 36 }: { member: Member; size?: number }): ReactNode {
  const dot = member.status === 'active' && (
    <StatusDot tone={AVAILABILITY_TONES[member.availability]} size={10} />
  );
  return <Avatar id={member.id} name={member.display_name} size={size} corner={dot} />;
}
