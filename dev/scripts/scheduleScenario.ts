import { z } from 'zod';
import { companySchema, isInDateOrder } from '../../src/domain/company/company';
import {
  DEFAULT_PROFILE,
  taxProfileSchema,
} from '../../src/domain/company/taxProfile';
import { addDays, isoDateSchema } from '../../src/domain/dates/isoDate';
import type { Deadline } from '../../src/domain/events/deadline';
import { generateDeadlines } from '../../src/domain/events/generateDeadlines';
import { listYearRanges } from '../../src/domain/fiscalYears/yearRanges';
import { BUNDLED_END_DATE } from '../../src/domain/holidays/bundledHolidays';
import { bundledHolidayCalendar } from '../../src/domain/holidays/holidayCalendar';
import { procedureSchema } from '../../src/domain/procedures/procedure';

const FIRST_SUPPORTED_DATE = '2018-01-01';

/** Fills the omitted fields from `defaults`, then applies `schema`. */
function addDefaults<Schema extends z.ZodType>(
  defaults: object,
  schema: Schema,
) {
  return z.preprocess(
    value => (typeof value === 'object' ? { ...defaults, ...value } : value),
    schema,
  );
}

const pastProfileSchema = addDefaults(
  DEFAULT_PROFILE,
  taxProfileSchema
    .extend({
      validUntil: isoDateSchema,
      incorporatedOn: isoDateSchema.nullish(),
    })
    .strict(),
);

const scenarioCompanySchema = addDefaults(
  {
    ...DEFAULT_PROFILE,
    id: 'company',
    name: 'Scenario',
    createdAt: `${FIRST_SUPPORTED_DATE}T00:00:00Z`,
    consumptionConfirmedOn: FIRST_SUPPORTED_DATE,
    incorporatedOn: null,
    invoiceRegistrationNumber: null,
    profileHistory: [],
  },
  companySchema
    .extend({
      profileHistory: z
        .array(pastProfileSchema)
        .refine(isInDateOrder, 'validUntil must increase from entry to entry'),
    })
    .strict(),
);

const OPTION_DEFAULTS = Object.fromEntries(
  procedureSchema.options
    .flatMap(option => Object.entries(option.shape))
    .filter(([, field]) => field instanceof z.ZodBoolean)
    .map(([name]) => [name, false]),
);

const PROCEDURE_FIELDS = procedureSchema.options.flatMap(option =>
  Object.keys(option.shape),
);

const scenarioProcedureSchema = z
  .partialRecord(z.enum(PROCEDURE_FIELDS), z.unknown())
  .transform((fields): unknown => ({
    id: 'procedure',
    personName: '',
    ...OPTION_DEFAULTS,
    ...fields,
  }))
  .pipe(procedureSchema)
  .refine(
    procedure =>
      !('endDate' in procedure) || procedure.endDate >= procedure.date,
    { path: ['endDate'], error: 'must not be before date' },
  );

const rangeDateSchema = isoDateSchema.refine(
  date => FIRST_SUPPORTED_DATE <= date && date <= BUNDLED_END_DATE,
  `must be from ${FIRST_SUPPORTED_DATE} through ${BUNDLED_END_DATE}`,
);

export const scenarioSchema = z
  .strictObject({
    company: scenarioCompanySchema,
    procedures: z.array(scenarioProcedureSchema).default([]),
    from: rangeDateSchema,
    to: rangeDateSchema,
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before from',
  });

// Longer than the distance between any due date and the fiscal year that owns it.
const MARGIN_DAY_COUNT = 180;

/** Lists every deadline whose `due` is within the scenario's range, whichever year owns it. */
export function listScenarioDeadlines(
  scenario: z.infer<typeof scenarioSchema>,
): Deadline[] {
  const { company, procedures, from, to } = scenario;
  const years = listYearRanges(company, {
    startDate: addDays(from, -MARGIN_DAY_COUNT),
    endDate: addDays(to, MARGIN_DAY_COUNT),
  });
  return generateDeadlines(
    company,
    procedures,
    years,
    bundledHolidayCalendar,
  ).filter(({ due }) => from <= due && due <= to);
}
