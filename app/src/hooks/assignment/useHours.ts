// The opening hours, in this device's time zone until the workspace has one.
import { DEFAULT_ROUTING, type Hours, isZoneUnset } from '@team-inbox/contract';
import { deviceZone } from '../../utils/deviceZone';
import { useMembers, useRouting } from '../selectors';

export function useHours(): Hours {
  const { hours } = useRouting() ?? DEFAULT_ROUTING;
  return isZoneUnset(hours, useMembers()) ? { ...hours, time_zone: deviceZone() } : hours;
}
