import { listScenarioDeadlines, scenarioSchema } from './scheduleScenario';

const SCENARIO = {
  company: { yearEndMonth: 3 },
  from: '2027-05-31',
  to: '2027-05-31',
};

function listRuleKeys(fields: object): string[] {
  return listScenarioDeadlines(
    scenarioSchema.parse({ ...SCENARIO, ...fields }),
  ).map(({ ruleKey }) => ruleKey);
}

test('omitted company fields mean exempt and no payroll', () => {
  expect(listRuleKeys({})).toEqual([
    'corporate_final',
    'local_corporate_final',
  ]);
});

test('a history entry takes the defaults too', () => {
  const company = {
    yearEndMonth: 3,
    profileHistory: [
      {
        yearEndMonth: 3,
        consumptionStatus: 'taxable',
        validUntil: '2027-03-31',
      },
    ],
  };
  expect(listRuleKeys({ company })).toContain('consumption_final');
});

test('omitted procedure options are false', () => {
  const procedures = [
    { type: 'hire', date: '2027-05-27', hasSocialInsurance: true },
  ];
  expect(listRuleKeys({ procedures })).toEqual([
    'corporate_final',
    'local_corporate_final',
    'social_enrolment',
  ]);
});

test.each([
  [{ company: { yearEndMonth: 13 } }, 'yearEndMonth'],
  [{ company: { yearEndMonth: 3, hasEmployee: true } }, 'hasEmployee'],
  [
    { procedures: [{ type: 'maternity_leave', date: '2027-05-01' }] },
    'endDate',
  ],
  [{ from: '2027-02-30' }, 'from'],
  [{ to: '2027-05-30' }, 'to'],
])('%j is refused with a message that names %s', (fields, expectedField) => {
  expect(() => listRuleKeys(fields)).toThrow(`"${expectedField}"`);
});
