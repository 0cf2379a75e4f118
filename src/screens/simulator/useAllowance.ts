import { getYear } from '../../domain/dates/isoDate';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { isPro } from '../../store/access';
import { isFreeRunUsed } from '../../store/actions/simulatorActions';

export type Allowance = 'unlimited' | 'available' | 'used';

export function useAllowance(): Allowance {
  return useAppState(({ data, today }) => {
    if (isPro(data)) {
      return 'unlimited';
    }
    return isFreeRunUsed(data, today) ? 'used' : 'available';
  });
}

/** The calendar year of the next free run. */
export function useRenewalYear(): number {
  return getYear(useToday()) + 1;
}
