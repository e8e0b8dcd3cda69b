// The routes that the signed-in member's role may open.
import { roleAllows } from '@team-inbox/contract';
import { ROUTE_NAMES, ROUTES, type RouteName } from '../../services/routes';
import { useMe } from '../selectors';

export function useOpenRoutes(): RouteName[] {
  const role = useMe()?.role ?? 'agent';
  return ROUTE_NAMES.filter((name) => roleAllows(role, ROUTES[name].access));
}
