// Saves part of the routing settings. The answer updates the store.
import { api, type CallInput, type Routing } from '@team-inbox/contract';
import { call } from '../../services/call';

export function changeRouting(body: CallInput<typeof api.updateRouting>['body']): Promise<Routing> {
  return call(api.updateRouting, { body });
}
