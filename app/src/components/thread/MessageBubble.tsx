// One message: its labels, its quote, what it carries and its text.
import type { Message } from '@team-inbox/contract';
import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Forward from 'lucide-react-native/icons/forward';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Pointer from 'lucide-react-native/icons/pointer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQuotedMessage, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import type { AppState } from '../../stores/state';
import { timeOf, type Written } from '../../stores/threadRows';
import { RADIUS, SPACE } from '../../theme';
import { type Glyph, Icon, Tappable, Text } from '../ui';
import { Bubble, Caption, LastLine } from './Bubble';
import { Outcome, Reactions } from './BubbleFooters';
import {
  AdCard,
  Choices,
  ContactCards,
  FormAnswers,
  OrderCard,
  PlaceCard,
  ProductCards,
  StoryCard,
  TemplateEnding,
} from './Cards';
import { FileView } from './FileView';
import { Quote } from './Quote';
import { RichText } from './RichText';
import { useThreadActions } from './threadActions';
import { senderName } from './wording';

type MessageEntry = Extract<Written, { type: 'message' }>;

const SOURCE_ICONS = { away: Moon, bot: Bot, broadcast: Megaphone, provider_app: Smartphone };

function isOnWhatsApp({ chats, channels }: AppState, chatId: string): boolean {
  return channels.get(chats.get(chatId)?.channel_id ?? '')?.kind === 'whatsapp';
}

/** The member's own messages and a lone customer's need no name. */
function Sender({ message }: { message: Message }): ReactNode {
  const { direction, author_id, meta } = message;
  const name = useSelector((state) => {
    const obvious = direction === 'in' ? !meta.sender_name : !meta.source && author_id === state.me?.id;
    return obvious ? '' : senderName(state, message);
  });
  if (!name) return null;
  return (
    <Caption icon={meta.source && SOURCE_ICONS[meta.source]} color={direction === 'in' ? 'accent' : 'muted'}>
      {name}
    </Caption>
  );
}

function QuoteLink({ chatId, messageId }: { chatId: string; messageId: string }): ReactNode {
  const quoted = useQuotedMessage(chatId, messageId);
  const { goTo } = useThreadActions();
  if (!quoted) return <Quote message={undefined} />;
  return (
    <Tappable
      feedback="dim"
      onPress={() => goTo(quoted)}
      style={{ marginTop: SPACE.hair, borderRadius: RADIUS.small }}
    >
      <Quote message={quoted} />
    </Tappable>
  );
}

function Placeholder({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.snug }}>
      <Icon icon={icon} size={16} color="muted" />
      <Text variant="label" weight={400} color="muted" style={{ flexShrink: 1, fontStyle: 'italic' }}>
        {text}
      </Text>
    </View>
  );
}

function Words({ message: { kind, body, meta, conversation_id } }: { message: Message }): ReactNode {
  const styled = useSelector((state) => isOnWhatsApp(state, conversation_id));
  if (meta.deleted) return <Placeholder icon={Ban} text={t('chat.message.deleted')} />;
  if (kind === 'call') return <Placeholder icon={PhoneMissed} text={t('inbox.kind.call')} />;
  if (kind === 'unsupported')
    return <Placeholder icon={CircleQuestionMark} text={body || t('chat.message.unsupported')} />;
  return body ? <RichText text={body} styled={styled} /> : null;
}

export function MessageBubble({ entry, startsRun }: { entry: MessageEntry; startsRun: boolean }): ReactNode {
  const { data: message } = entry;
  const meta = message.meta.deleted ? {} : message.meta;
  const below = (
    <>
      {meta.reactions && <Reactions reactions={meta.reactions} />}
      <Outcome entry={entry} />
    </>
  );
  return (
    <Bubble entry={entry} startsRun={startsRun} below={below}>
      {startsRun && <Sender message={message} />}
      {meta.forwarded && <Caption icon={Forward}>{t('chat.message.forwarded')}</Caption>}
      {meta.story_reply && !meta.story && (
        <Caption icon={CircleDashed}>{t('chat.message.storyReply')}</Caption>
      )}
      {meta.choice_id !== undefined && <Caption icon={Pointer}>{t('chat.message.choice')}</Caption>}
      {meta.template && (
        <Caption icon={LayoutTemplate}>{t('chat.message.template', { name: meta.template.name })}</Caption>
      )}
      {meta.ad && <AdCard ad={meta.ad} />}
      {meta.story && <StoryCard story={meta.story} at={message.created_at} />}
      {meta.products && <ProductCards products={meta.products} />}
      {meta.reply_to_id && <QuoteLink chatId={message.conversation_id} messageId={meta.reply_to_id} />}
      {meta.files?.map((file) => (
        <FileView key={file.id} file={file} entry={entry} />
      ))}
      {meta.location && <PlaceCard place={meta.location} />}
      {meta.contacts && <ContactCards cards={meta.contacts} />}
      {meta.order && <OrderCard order={meta.order} />}
      {meta.form && <FormAnswers answers={meta.form} />}
      {meta.template?.header ? <Text weight={600}>{meta.template.header}</Text> : null}
      <LastLine
        at={timeOf(entry)}
        status={message.direction === 'out' ? message.status : undefined}
        edited={meta.edited_at !== undefined}
      >
        <Words message={message} />
      </LastLine>
      {meta.template && <TemplateEnding {...meta.template} />}
      {meta.choices && <Choices choices={meta.choices} />}
    </Bubble>
  );
}
