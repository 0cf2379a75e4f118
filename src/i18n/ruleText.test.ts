import { RULE_KEYS } from '../domain/rules/ruleKeys';
import { rules as englishRules } from './en/rules';
import { rules as japaneseRules } from './ja/rules';
import type { RuleText } from './ruleText';

function listStrings(text: RuleText): string[] {
  return Object.values(text).flat();
}

/** Returns the sorted i18next variables of each field. */
function getVariablesByField(text: RuleText): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(text).map(([field, value]) => [
      field,
      (String(value).match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
}

describe.each([
  { language: 'ja', rules: japaneseRules, maxTitleLength: 18 },
  { language: 'en', rules: englishRules, maxTitleLength: 34 },
])('rule text in $language', ({ rules, maxTitleLength }) => {
  it('has 3 to 6 steps for each rule', () => {
    const invalidKeys = RULE_KEYS.filter(
      key => rules[key].steps.length < 3 || rules[key].steps.length > 6,
    );
    expect(invalidKeys).toEqual([]);
  });

  it('has no empty string', () => {
    const invalidKeys = RULE_KEYS.filter(key =>
      listStrings(rules[key]).some(text => text.trim() === ''),
    );
    expect(invalidKeys).toEqual([]);
  });

  it(`has titles of at most ${maxTitleLength} characters`, () => {
    const invalidKeys = RULE_KEYS.filter(
      key => rules[key].title.length > maxTitleLength,
    );
    expect(invalidKeys).toEqual([]);
  });

  it('has a unique title for each rule', () => {
    const titles = new Set(RULE_KEYS.map(key => rules[key].title));
    expect(titles.size).toBe(RULE_KEYS.length);
  });
});

describe.each(RULE_KEYS)('%s in both languages', ruleKey => {
  const japaneseText = japaneseRules[ruleKey];
  const englishText = englishRules[ruleKey];

  it('has the same step count', () => {
    expect(englishText.steps).toHaveLength(japaneseText.steps.length);
  });

  it('has the same note count', () => {
    expect(englishText.notes).toHaveLength(japaneseText.notes.length);
  });

  it('has the same variables in each field', () => {
    expect(getVariablesByField(englishText)).toEqual(
      getVariablesByField(japaneseText),
    );
  });
});
