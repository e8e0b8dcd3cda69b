// The calls that read and delete one record, which look the same for every kind.
import type { z } from 'zod';
import { byId, done } from '../fields';
import type { Access } from '../rules/roles';

export function readCall<Level extends Access, Response extends z.ZodType>(
  path: string,
  access: Level,
  summary: string,
  response: Response,
) {
  return { method: 'GET', path, access, summary, params: byId, response } as const;
}

export function deleteCall<Level extends Access>(path: string, access: Level, summary: string) {
  return { method: 'DELETE', path, access, summary, params: byId, response: done } as const;
}
