// Switches a whole week off and on again, keeping what was typed in it.
import type { Week } from '@team-inbox/contract';
import { useRef } from 'react';

export function useWeekSwitch(
  { value, onChange }: { value: Week | null; onChange: (week: Week | null) => void },
  first: Week,
): (on: boolean) => void {
  const kept = useRef(first);
  return (on) => {
    kept.current = value ?? kept.current;
    onChange(on ? kept.current : null);
  };
}
