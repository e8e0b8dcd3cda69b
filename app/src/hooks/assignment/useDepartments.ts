// The workspace's departments. Most workspaces have none.
import { type Department, departmentOf } from '@team-inbox/contract';
import { useSelector } from '../selectors';

const NONE: readonly Department[] = [];

export function useDepartments(): readonly Department[] {
  return useSelector(({ routing }) => routing?.departments ?? NONE);
}

export function useDepartment(id: string | null | undefined): Department | undefined {
  return useSelector(({ routing }) => (routing ? departmentOf(id, routing) : undefined));
}
