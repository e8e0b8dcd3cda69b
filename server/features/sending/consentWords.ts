// The words with which a customer stops marketing messages, or takes that back.
import type { MessageRow } from '../../core/schema/rows';
import { foldText } from '../../core/searchText';

const LONGEST_CHARS = 80;

/** None is an everyday request to a shop, as "cancel" would be. */
const WORDS = {
  stop: [
    ...['stop', 'stop all', 'stop promotions', 'unsubscribe', 'opt out'],
    ...['baja', 'dar de baja', 'darme de baja', 'detener', 'detener promociones'],
    ...['sair', 'parar', 'pare', 'parar promoções', 'descadastrar'],
    ...['arrêt', 'arrêter', 'désabonner', 'se désabonner', 'désinscrire', 'désinscription'],
    ...['stopp', 'abmelden', 'abbestellen', 'afmelden', 'uitschrijven', 'disiscrivimi'],
    ...['berhenti', 'durdur', 'стоп', 'отписаться', 'توقف', 'إيقاف', 'إلغاء الاشتراك'],
    ...['बंद करो', '退订', '退訂', '配信停止', '수신거부'],
  ],
  start: ['start', 'unstop', 'opt in', 'resume promotions', 'reanudar promociones', 'retomar promoções'],
};

export type ConsentWord = keyof typeof WORDS;

function lettersOf(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

const MEANINGS = new Map(
  (['stop', 'start'] as const).flatMap((meaning) =>
    WORDS[meaning].map((word) => [lettersOf(word), meaning] as const),
  ),
);

function meaningOf(text = ''): ConsentWord | undefined {
  return text && text.length <= LONGEST_CHARS ? MEANINGS.get(lettersOf(text)) : undefined;
}

/** The word must be the whole message, or the payload of the button that was tapped. */
export function consentWordIn({ body, meta }: Pick<MessageRow, 'body' | 'meta'>): ConsentWord | undefined {
  // A button that says only "Start" begins a flow or a form, and is no word about marketing.
  if (meta.choice_id !== undefined && lettersOf(body) === 'start') return undefined;
  return meaningOf(body) ?? meaningOf(meta.choice_id);
}
