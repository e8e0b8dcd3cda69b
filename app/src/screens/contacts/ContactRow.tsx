// One contact in the list, marked with the kind of channel that they write on.
import type { ListedContact } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { Avatar, Badge, CHANNEL_KINDS, Icon, ListRow, XStack } from '../../components/ui';
import { useChannels } from '../../hooks/selectors';
import { t } from '../../locales';
import { navigate } from '../../services/navigate';
import { SPACE } from '../../theme';

const TAGS_SHOWN = 3;

export function ContactRow({ contact }: { contact: ListedContact }): ReactNode {
  const { id, name, phone, handle, is_group, tags, channel_ids } = contact;
  const channel = useChannels().find((one) => channel_ids.includes(one.id));
  const kind = channel && CHANNEL_KINDS[channel.kind];
  return (
    <ListRow
      card
      chevron
      testID="contact-row"
      title={name}
      subtitle={is_group ? t('contacts.group') : (phone ?? handle ?? kind?.label)}
      leading={<Avatar id={id} name={name} corner={kind && <Icon icon={kind.icon} size={13} />} />}
      onPress={() => navigate('Contact', { contactId: id })}
    >
      {tags.length > 0 && (
        <XStack gap={SPACE.tiny} paddingTop={SPACE.hair}>
          {tags.slice(0, TAGS_SHOWN).map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
          {tags.length > TAGS_SHOWN && <Badge label={`+${tags.length - TAGS_SHOWN}`} />}
        </XStack>
      )}
    </ListRow>
  );
}
