// A channel's name, address and status.
import type { Channel } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { SPACE } from '../../theme';
import { Badge, CHANNEL_KINDS, channelMark, ListRow, XStack } from '../ui';

export function ChannelRow({ channel, actions }: { channel: Channel; actions?: ReactNode }): ReactNode {
  const { icon, label } = CHANNEL_KINDS[channel.kind];
  return (
    <ListRow
      icon={icon}
      title={channel.label}
      subtitle={[label, channel.address].filter(Boolean).join(' · ')}
      actions={actions}
    >
      <XStack marginTop={SPACE.tiny}>
        <Badge {...channelMark(channel)} />
      </XStack>
    </ListRow>
  );
}
