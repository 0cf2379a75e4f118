import type { RuleKey } from '../rules/ruleKeys';
import { getTiming, isActionable, type TimingState } from './eventTiming';

const TODAY = '2027-01-11';

function buildEvent(ruleKey: RuleKey, due: string, isBackfilled = false) {
  return { ruleKey, due, isBackfilled, status: 'open' } as const;
}

test.each<[RuleKey, string, TimingState]>([
  ['social_premium', '2027-01-10', 'overdue'],
  ['social_premium', '2027-01-11', 'today'],
  ['social_premium', '2027-01-18', 'soon'],
  ['social_premium', '2027-01-19', 'later'],
  ['social_rate_review', '2027-01-10', 'pastTarget'],
  ['consumption_election', '2027-01-10', 'closed'],
  ['consumption_election', '2027-01-11', 'today'],
])('%s due on %s is %s', (ruleKey, due, expectedState) => {
  expect(getTiming(buildEvent(ruleKey, due), TODAY).state).toBe(expectedState);
});

test('a backfilled event is not overdue', () => {
  expect(
    getTiming(buildEvent('social_premium', '2027-01-04', true), TODAY).state,
  ).toBe('backfilled');
});

test.each<[RuleKey, boolean]>([
  ['social_premium', true],
  ['social_rate_review', true],
  ['consumption_election', false],
])('a past %s has isActionable=%s', (ruleKey, expected) => {
  expect(isActionable(buildEvent(ruleKey, '2027-01-10'), TODAY)).toBe(expected);
});
