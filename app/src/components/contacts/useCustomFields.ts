// The workspace's custom fields, kept current.
import { api, type CustomField, type Page } from '@team-inbox/contract';
import { type CallState, useCall } from '../../hooks/data/useCall';

export function useCustomFields(): CallState<Page<CustomField>> {
  return useCall(api.listCustomFields, {}, { refetchOn: ['custom_field.updated', 'custom_field.deleted'] });
}
