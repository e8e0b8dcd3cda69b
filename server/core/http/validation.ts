// Checks input against the contract's schemas, and lets out only the fields that a response declares.
import { LIMITS, plainProblem } from '@team-inbox/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { invalid, notFound, type Refusal } from '../errors';
import { WrittenJson } from './writtenJson';

/** The database cannot store NUL or half a surrogate pair. */
function unstorable(value: unknown, depth = 0): string | null {
  if (typeof value === 'string') {
    return value.includes('\0') || !value.isWellFormed()
      ? 'The text holds a character that is not valid.'
      : null;
  }
  if (typeof value !== 'object' || value === null) return null;
  if (depth >= LIMITS.requestDepth) return `A request can be nested at most ${LIMITS.requestDepth} deep.`;
  for (const [key, inner] of Object.entries(value)) {
    const problem = unstorable(key) ?? unstorable(inner, depth + 1);
    if (problem) return problem;
  }
  return null;
}

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** At first use, since compiling them all would slow the server's start. */
function compiled(schema: z.ZodType): z.ZodType {
  const ready = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, ready);
  return ready;
}

function firstProblem({ issues: [issue] }: z.ZodError): Refusal {
  return invalid(issue?.message ?? 'That input is not valid.', issue?.path.join('.') || undefined);
}

export function validateWithSchemas(http: FastifyInstance): void {
  // Clients often label an empty body as JSON.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeContentTypeParser(['application/json', 'text/plain']);
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );

  http.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const problem = unstorable(input);
    if (problem) return { error: invalid(problem) };
    const checked = compiled(schema).safeParse(input ?? {}, { error: plainProblem });
    if (checked.success) return { value: checked.data };
    return { error: httpPart === 'params' ? notFound('record') : firstProblem(checked.error) };
  });

  http.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        data instanceof WrittenJson ? data.text : JSON.stringify(compiled(schema).parse(data)),
  );
}
