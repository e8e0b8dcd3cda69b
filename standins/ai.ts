// An OpenAI-compatible endpoint with no model: it picks the FAQ entry that shares most words with the question.
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const FILLER = new Set(
  'the and you your are can does for what when where how have has with that this our any'.split(' '),
);

const completionRequest = z.object({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
});

export interface AiStandin {
  /** Oldest first. */
  questions: string[];
  /** `dead` never answers; `failing` answers 500. */
  mode: 'working' | 'failing' | 'dead';
}

/** Cut to four letters, so that "opening" meets "open". */
function stemsOf(text: string): Set<string> {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]{3,}/gu) ?? [];
  return new Set(words.filter((word) => !FILLER.has(word)).map((word) => word.slice(0, 4)));
}

function answerFrom(faq: string, question: string): string {
  const asked = [...stemsOf(question)];
  // An entry is a line, with the line after it if the first is a question.
  const entries = faq.split(/(?<![?\s])\s*\n/).map((entry) => {
    const stems = stemsOf(entry);
    return { entry, shared: asked.filter((stem) => stems.has(stem)).length };
  });
  const best = entries.sort((a, b) => b.shared - a.shared)[0];
  return best?.shared ? best.entry.replace(/^[^?]*\?\s+(A:\s*)?/, '').trim() : 'NO_ANSWER';
}

export function serveAi(app: FastifyInstance): AiStandin {
  const ai: AiStandin = { questions: [], mode: 'working' };
  app.post('/ai/v1/chat/completions', async (request, reply) => {
    const { model, messages } = completionRequest.parse(request.body);
    const question = messages.findLast(({ role }) => role === 'user')?.content ?? '';
    ai.questions.push(question);
    // As reasoning models do.
    const param = ['max_tokens', 'temperature'].find((name) => name in (request.body as object));
    if (param) return reply.code(400).send({ error: { message: `Unsupported parameter: ${param}`, param } });
    if (ai.mode === 'dead') return reply.hijack();
    if (ai.mode === 'failing') return reply.code(500).send({ error: { message: 'Failed on request' } });
    const instructions = messages.find(({ role }) => role === 'system')?.content ?? '';
    const content = answerFrom(/<faq>\n(.*)\n<\/faq>/s.exec(instructions)?.[1] ?? '', question);
    return {
      id: `chatcmpl-${ai.questions.length}`,
      object: 'chat.completion',
      model,
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    };
  });
  return ai;
}
