// The builder's state: what has been chosen, which step is open, and saving or sending it.
import {
  api,
  type Broadcast,
  broadcastBody,
  broadcastValues,
  DEFAULT_NAME_FALLBACK,
  hasUnknownPlaceholder,
  NAME_PLACEHOLDER,
  scheduleProblem,
  type Template,
  type TemplateSlot,
  templateFileKind,
  templateSlots,
} from '@team-inbox/contract';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../../api/errors';
import { newId } from '../../api/network';
import { NO_TAGS, type TagFilter } from '../../components/contacts/tagFilter';
import { slotProblem } from '../../components/templates/TemplateFields';
import { useTemplates } from '../../hooks/selectors';
import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { t } from '../../locales';
import { call } from '../../services/call';
import { goBack, replaceScreen } from '../../services/navigate';
import { errorText } from '../../utils/errorText';

const STEPS = ['template', 'audience', 'variables', 'time'] as const;
export type Step = (typeof STEPS)[number];
/** Who gets a broadcast, and when, is settled once it has started. */
const STEPS_FOR_THE_REST: readonly Step[] = ['template', 'variables'];

export interface Choices {
  templateId: string | undefined;
  filter: TagFilter;
  vars: Broadcast['vars'];
  /** The upload for the header, and the template that it was chosen for. */
  file: { id: string; name: string; templateId: string } | undefined;
  nameFallback: string;
  later: boolean;
  sendAt: Date | null;
}

/** A broadcast being edited, or the one whose non-repliers are re-targeted. */
export interface Origin {
  existing?: Broadcast;
  parent?: Broadcast;
}

export interface Builder {
  choices: Choices;
  choose(changes: Partial<Choices>): void;
  approved: Template[];
  template: Template | undefined;
  parentId: string | undefined;
  /** It is a paused broadcast that some have had already. */
  isForRest: boolean;
  steps: readonly Step[];
  step: Step;
  /** The person tried to go on while the step was incomplete. */
  blocked: boolean;
  error: string | undefined;
  busy: 'draft' | 'send' | null;
  back: (() => void) | undefined;
  next(): void;
  saveDraft(): void;
}

function firstChoices({ existing, parent }: Origin): Choices {
  const source = existing ?? parent;
  const sendAt = existing?.send_at ? new Date(existing.send_at) : null;
  return {
    templateId: source?.template_id,
    filter: existing ? { include_tags: existing.include_tags, exclude_tags: existing.exclude_tags } : NO_TAGS,
    vars: source?.vars ?? {},
    file: source?.media_id
      ? { id: source.media_id, name: t('templates.values.attached'), templateId: source.template_id }
      : undefined,
    nameFallback: source?.name_fallback ?? DEFAULT_NAME_FALLBACK,
    later: sendAt !== null,
    sendAt,
  };
}

export function valueProblem(slot: TemplateSlot, value: string | undefined): string | undefined {
  if (!value) return t('broadcasts.builder.needsValue');
  return hasUnknownPlaceholder(value)
    ? t('broadcasts.builder.unknownPlaceholder', { placeholder: NAME_PLACEHOLDER })
    : slotProblem(slot, value);
}

export function fallbackProblem(nameFallback: string): string | undefined {
  return broadcastBody.shape.name_fallback.safeParse(nameFallback).error?.issues[0]?.message;
}

export function headerFile({ id }: Template, { file }: Choices): Choices['file'] {
  return file?.templateId === id ? file : undefined;
}

export function greetsByName(template: Template, vars: Choices['vars']): boolean {
  return broadcastValues(template, vars, NAME_PLACEHOLDER).some((value) => value.includes(NAME_PLACEHOLDER));
}

function isComplete(step: Step, choices: Choices, template: Template | undefined): boolean {
  const { vars, nameFallback, later, sendAt } = choices;
  if (!template) return false;
  if (step === 'variables') {
    const lacksFallback = greetsByName(template, vars) && fallbackProblem(nameFallback);
    const lacksFile = templateFileKind(template) && !headerFile(template, choices);
    const values = broadcastValues(template, vars);
    const lacksValue = templateSlots(template).some((slot, place) => valueProblem(slot, values[place]));
    return !lacksFallback && !lacksFile && !lacksValue;
  }
  return step !== 'time' || !later || (sendAt !== null && !scheduleProblem(sendAt.getTime(), Date.now()));
}

export function useBuilder(origin: Origin): Builder {
  const [first] = useState(() => firstChoices(origin));
  const [choices, setChoices] = useState(first);
  const [index, setIndex] = useState(0);
  const [blocked, setBlocked] = useState(false);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState<Builder['busy']>(null);
  const [finishedId, setFinishedId] = useState<string>();
  // A second try, or a second press, acts on the broadcast that the first one saved.
  const savedId = useRef(origin.existing?.id);
  const [client_id] = useState(() => newId());
  const running = useRef(false);
  const isForRest = Boolean(origin.existing?.started_at);
  const steps = isForRest ? STEPS_FOR_THE_REST : STEPS;
  const approved = useTemplates().filter(
    ({ approval, parts, channel_id }) =>
      approval === 'approved' &&
      !parts?.unsupported &&
      (!isForRest || channel_id === origin.existing?.channel_id),
  );
  const template = approved.find(({ id }) => id === choices.templateId);
  const parentId = origin.parent?.id ?? origin.existing?.parent_id ?? undefined;
  const step = (template && steps[index]) ?? 'template';
  const wasOpenedFromDetail = Boolean(origin.existing);

  useDiscardGuard(choices !== first && !finishedId);
  useEffect(() => {
    if (!finishedId) return;
    if (wasOpenedFromDetail) goBack();
    else replaceScreen('Broadcast', { broadcastId: finishedId });
  }, [finishedId, wasOpenedFromDetail]);

  /** Changes travel with the call that sends, so that a refusal leaves the saved broadcast as it was. */
  async function submit(chosen: Template, how: 'draft' | 'send'): Promise<void> {
    const values = broadcastValues(chosen, choices.vars);
    const vars = Object.fromEntries(
      templateSlots(chosen).map(({ key }, place) => [key, values[place] ?? '']),
    );
    const name_fallback = greetsByName(chosen, vars) ? choices.nameFallback : undefined;
    const media_id = headerFile(chosen, choices)?.id ?? null;
    const message = { template_id: chosen.id, vars, media_id, name_fallback };
    const status = origin.existing?.status ?? 'draft';
    // Losing its time is what turns a scheduled broadcast back into a draft.
    const keepsTime = choices.later && (how === 'send' || status === 'draft');
    const send_at = (keepsTime && choices.sendAt?.toISOString()) || null;
    const body = isForRest ? message : { ...message, ...choices.filter, send_at };
    const isNew = !savedId.current;
    const draft = { ...body, client_id, parent_id: parentId };
    savedId.current ??= (await call(api.createBroadcast, { body: draft })).id;
    const input = { params: { id: savedId.current }, body };
    if (how === 'send') await call(status === 'paused' ? api.resumeBroadcast : api.sendBroadcast, input);
    else if (!isNew) await call(api.updateBroadcast, input);
  }

  async function finish(how: 'draft' | 'send'): Promise<void> {
    if (!template || running.current) return;
    running.current = true;
    setBusy(how);
    try {
      await submit(template, how);
      setFinishedId(savedId.current);
    } catch (failure) {
      // An earlier press did start it, and only its answer was lost.
      const hasStarted = failure instanceof ApiError && failure.code === 'already_started';
      if (hasStarted && savedId.current) setFinishedId(savedId.current);
      else setError(errorText(failure));
    }
    running.current = false;
    setBusy(null);
  }

  function moveBy(count: number): void {
    setBlocked(false);
    setError(undefined);
    setIndex(steps.indexOf(step) + count);
  }

  return {
    choices,
    choose: (changes) => setChoices((current) => ({ ...current, ...changes })),
    approved,
    template,
    parentId,
    isForRest,
    steps,
    step,
    blocked: blocked && !isComplete(step, choices, template),
    error,
    busy,
    back: step === 'template' ? undefined : () => moveBy(-1),
    next() {
      if (!isComplete(step, choices, template)) setBlocked(true);
      else if (step === steps.at(-1)) void finish('send');
      else moveBy(1);
    },
    saveDraft: () => void finish('draft'),
  };
}
