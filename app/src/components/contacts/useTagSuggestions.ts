// The tags in use, most used first.
import { api } from '@team-inbox/contract';
import { useCall } from '../../hooks/data/useCall';

export function useTagSuggestions(): string[] {
  return useCall(api.listTags, {}).data?.items.map(({ tag }) => tag) ?? [];
}
