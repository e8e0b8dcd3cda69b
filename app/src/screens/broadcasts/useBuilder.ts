// The builder's state: what has been chosen, which step is open, and saving or sending it.
import {
  api,
  type Broadcast,
  broadcastValues,
  hasUnknownPlaceholder,
  NAME_PLACEHOLDER,
  scheduleProblem,
  type Template,
  templateVariableNames,
} from '@team-inbox/contract';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../../api/errors';
import { NO_TAGS, type TagFilter } from '../../components/contacts/tagFilter';
import { useTemplates } from '../../hooks/selectors';
import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { t } from '../../locales';
import { call } from '../../services/call';
import { goBack, replaceScreen } from '../../services/navigate';
import { errorText } from '../../utils/errorText';

export const STEPS = ['template', 'audience', 'variables', 'time'] as const;
export type Step = (typeof STEPS)[number];

export interface Choices {
  templateId: string | undefined;
  filter: TagFilter;
  vars: Broadcast['vars'];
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
  return {
    templateId: source?.template_id,
    filter: existing ? { include_tags: existing.include_tags, exclude_tags: existing.exclude_tags } : NO_TAGS,
    vars: source?.vars ?? {},
    later: Boolean(existing?.send_at),
    sendAt: existing?.send_at ? new Date(existing.send_at) : null,
  };
}

export function valueProblem(value: string | undefined): string | undefined {
  if (!value) return t('broadcasts.builder.needsValue');
  return hasUnknownPlaceholder(value)
    ? t('broadcasts.builder.unknownPlaceholder', { placeholder: NAME_PLACEHOLDER })
    : undefined;
}

function isComplete(step: Step, { vars, later, sendAt }: Choices, template: Template | undefined): boolean {
  if (!template) return false;
  if (step === 'variables') return !broadcastValues(template.body, vars).some(valueProblem);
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
  const running = useRef(false);
  const approved = useTemplates().filter((template) => template.approval === 'approved');
  const template = approved.find(({ id }) => id === choices.templateId);
  const parentId = origin.parent?.id ?? origin.existing?.parent_id ?? undefined;
  const step = (template && STEPS[index]) ?? 'template';
  const wasOpenedFromDetail = Boolean(origin.existing);

  useDiscardGuard(choices !== first && !finishedId);
  useEffect(() => {
    if (!finishedId) return;
    if (wasOpenedFromDetail) goBack();
    else replaceScreen('Broadcast', { broadcastId: finishedId });
  }, [finishedId, wasOpenedFromDetail]);

  async function save({ id: template_id, body: text }: Template, send_at: string | null): Promise<string> {
    const values = broadcastValues(text, choices.vars);
    const vars = Object.fromEntries(
      templateVariableNames(text).map((name, place) => [name, values[place] ?? '']),
    );
    const body = { template_id, ...choices.filter, vars, send_at };
    const saved = await (savedId.current
      ? call(api.updateBroadcast, { params: { id: savedId.current }, body })
      : call(api.createBroadcast, { body: { ...body, parent_id: parentId } }));
    savedId.current = saved.id;
    return saved.id;
  }

  async function finish(how: 'draft' | 'send'): Promise<void> {
    if (!template || running.current) return;
    running.current = true;
    setBusy(how);
    try {
      const send_at = (choices.later && choices.sendAt?.toISOString()) || null;
      // Losing its time is what turns a scheduled broadcast back into a draft.
      const unschedules = how === 'draft' && origin.existing?.status === 'scheduled';
      const id = await save(template, unschedules ? null : send_at);
      if (how === 'send') await call(api.sendBroadcast, { params: { id }, body: {} });
      setFinishedId(id);
    } catch (failure) {
      // An earlier press did start it, and only its answer was lost.
      if (failure instanceof ApiError && failure.code === 'already_started') setFinishedId(savedId.current);
      else setError(errorText(failure));
    }
    running.current = false;
    setBusy(null);
  }

  function moveBy(steps: number): void {
    setBlocked(false);
    setError(undefined);
    setIndex(STEPS.indexOf(step) + steps);
  }

  return {
    choices,
    choose: (changes) => setChoices((current) => ({ ...current, ...changes })),
    approved,
    template,
    parentId,
    step,
    blocked: blocked && !isComplete(step, choices, template),
    error,
    busy,
    back: step === 'template' ? undefined : () => moveBy(-1),
    next() {
      if (!isComplete(step, choices, template)) setBlocked(true);
      else if (step === 'time') void finish('send');
      else moveBy(1);
    },
    saveDraft: () => void finish('draft'),
  };
}
