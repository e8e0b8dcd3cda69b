// The structured things that a message can carry: a place, contacts, an order, a form, an ad, a story, choices.
import { type ContactCard, DAY, type FilledParts, type MessageMeta, type Place } from '@team-inbox/contract';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Phone from 'lucide-react-native/icons/phone';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { copyText } from '../../hooks/chat/messageCommands';
import { useNow } from '../../hooks/inbox/useNow';
import { t } from '../../locales';
import { RADIUS, SPACE, TARGET } from '../../theme';
import { Avatar, type Glyph, Icon, Tappable, Text, XStack, YStack } from '../ui';
import { Caption } from './Bubble';
import { openLink } from './RichText';
import { isSafeLink } from './spans';
import { CARD_WIDTH, Tile } from './Tile';
import { formatMoney } from './wording';

type Meta = Required<MessageMeta>;

function mapLink({ latitude, longitude }: Place): string {
  const point = `${latitude},${longitude}`;
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${point}&q=${point}`,
    android: `geo:${point}?q=${point}`,
    default: `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}#map=17/${latitude}/${longitude}`,
  });
}

export function PlaceCard({ place }: { place: Place }): ReactNode {
  return (
    <Tile
      icon={MapPin}
      title={place.name || t('inbox.kind.location')}
      detail={place.address || `${place.latitude.toFixed(5)}, ${place.longitude.toFixed(5)}`}
      hint={t('chat.message.openMap')}
      onPress={() => openLink(mapLink(place))}
    />
  );
}

export function AdCard({ ad: { headline, url } }: { ad: Meta['ad'] }): ReactNode {
  const open = url && isSafeLink(url) ? () => openLink(url) : undefined;
  return <Tile icon={Megaphone} title={t('chat.message.ad')} detail={headline} onPress={open} />;
}

export function ProductCards({ products }: { products: Meta['products'] }): ReactNode {
  return keyed(products).map(([key, { title, id }]) => (
    <Tile
      key={key}
      icon={ShoppingBag}
      title={title ?? t('common.product.unnamed')}
      detail={t('common.product.id', { id })}
    />
  ));
}

/** A story lasts a day, and was posted before the message that is about it. */
export function StoryCard({ story: { url, mention }, at }: { story: Meta['story']; at: string }): ReactNode {
  const expired = useNow() - Date.parse(at) > DAY;
  return (
    <Tile
      icon={CircleDashed}
      title={t(mention ? 'common.instagram.theirStory' : 'chat.message.storyReply')}
      detail={t(expired ? 'common.instagram.storyExpired' : 'common.instagram.openStory')}
      onPress={expired || !isSafeLink(url) ? undefined : () => openLink(url)}
    />
  );
}

function Copyable({ icon, value }: { icon: Glyph; value: string }): ReactNode {
  return (
    <Tappable
      aria-label={t('common.copyNamed', { name: value })}
      tooltip={t('common.copyNamed', { name: value })}
      onPress={() => copyText(value)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.large,
        minHeight: TARGET,
        paddingHorizontal: SPACE.medium,
        borderRadius: RADIUS.small,
      }}
    >
      <Icon icon={icon} size={16} color="muted" />
      <Text variant="label" weight={400} grow>
        {value}
      </Text>
    </Tappable>
  );
}

/** Keys for a list that never changes order, and may repeat a value. */
function keyed<Item>(items: readonly Item[]): [number, Item][] {
  return [...items.entries()];
}

export function ContactCards({ cards }: { cards: ContactCard[] }): ReactNode {
  return keyed(cards).map(([key, { name, phones, emails }]) => (
    <YStack key={key} width={CARD_WIDTH} maxWidth="100%" paddingTop={SPACE.tiny}>
      <XStack gap={SPACE.small} paddingHorizontal={SPACE.hair}>
        <Avatar id={name} name={name} size={34} />
        <Text weight={600} grow>
          {name || t('inbox.kind.contact')}
        </Text>
      </XStack>
      {[...new Set([...phones, ...emails])].map((value) => (
        <Copyable key={value} icon={phones.includes(value) ? Phone : Mail} value={value} />
      ))}
    </YStack>
  ));
}

export function OrderCard({ order: { items, total, currency } }: { order: Meta['order'] }): ReactNode {
  return (
    <YStack width={CARD_WIDTH} maxWidth="100%" gap={SPACE.snug}>
      <Caption icon={ShoppingBag}>{t('inbox.kind.order')}</Caption>
      {keyed(items).map(([key, { product, quantity, price }]) => (
        <XStack key={key} gap={SPACE.medium} alignItems="flex-start">
          <Text variant="label" weight={400} grow>
            {t('chat.message.orderLine', { quantity, product })}
          </Text>
          <Text variant="label" weight={400}>
            {formatMoney(quantity * price, currency)}
          </Text>
        </XStack>
      ))}
      <XStack gap={SPACE.medium} paddingTop={SPACE.snug} borderTopWidth={1} borderColor="divider">
        <Text variant="label" weight={600} grow>
          {t('chat.message.total')}
        </Text>
        <Text variant="label" weight={600}>
          {formatMoney(total, currency)}
        </Text>
      </XStack>
    </YStack>
  );
}

export function FormAnswers({ answers }: { answers: Meta['form'] }): ReactNode {
  return (
    <YStack width={CARD_WIDTH} maxWidth="100%" gap={SPACE.snug}>
      <Caption icon={ClipboardList}>{t('inbox.kind.form')}</Caption>
      {keyed(answers).map(([key, { name, value }]) => (
        <YStack key={key}>
          <Text variant="caption" color="muted">
            {name}
          </Text>
          <Text variant="label">{value}</Text>
        </YStack>
      ))}
    </YStack>
  );
}

/** What the customer could tap. For the team it is only a record. */
export function Choices({ choices }: { choices: Meta['choices'] }): ReactNode {
  return (
    <YStack role="list" aria-label={t('chat.message.choices')}>
      {choices.map(({ id, title }) => (
        <YStack
          key={id}
          role="listitem"
          paddingVertical={SPACE.snug}
          borderTopWidth={1}
          borderColor="divider"
        >
          <Text variant="label" color="muted" center>
            {title}
          </Text>
        </YStack>
      ))}
    </YStack>
  );
}

/** A template's footer and buttons, with the link or code that each button carries. */
export function TemplateEnding({ footer, buttons = [] }: Pick<FilledParts, 'footer' | 'buttons'>): ReactNode {
  const choices = buttons.map(({ text, value }, index) => ({
    id: String(index),
    title: value ? `${text}: ${value}` : text,
  }));
  return (
    <>
      {footer ? (
        <Text variant="small" color="muted">
          {footer}
        </Text>
      ) : null}
      {choices.length > 0 && <Choices choices={choices} />}
    </>
  );
}
