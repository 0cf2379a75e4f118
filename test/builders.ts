import { publisher } from '../src/constants/publisher';
import { companySchema, type Company } from '../src/domain/company/company';
import type { CompanyData } from '../src/domain/company/companyData';
import { DEFAULT_PROFILE } from '../src/domain/company/taxProfile';
import type { IsoDate } from '../src/domain/dates/isoDate';
import {
  regenerateEvents,
  type GenerationContext,
} from '../src/domain/events/regenerateEvents';
import type { TaxEvent } from '../src/domain/events/taxEvent';
import { bundledHolidayCalendar } from '../src/domain/holidays/holidayCalendar';
import type { Procedure } from '../src/domain/procedures/procedure';
import type { RuleKey } from '../src/domain/rules/ruleKeys';
import { EMPTY_DATA, type AppData } from '../src/store/appData';
import { createDataWriter } from '../src/store/persistence/dataWriter';
import type { FakeServices } from './fakes/createFakeServices';

export const TODAY: IsoDate = '2027-01-11';

/** `time` is the time of day in Japan. */
export function createInstant(date: IsoDate, time = '09:41'): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

export function createContext(today: IsoDate = TODAY): GenerationContext {
  return { now: createInstant(today), holidays: bundledHolidayCalendar };
}

export interface CompanyOptions extends Partial<Company> {
  /** The day on which the company was added. */
  setupDate?: IsoDate;
}

/** By default a taxable company with a March year-end and a paid director, added on `TODAY`. */
export function buildCompany({
  setupDate = TODAY,
  ...fields
}: CompanyOptions = {}): Company {
  return companySchema.parse({
    ...DEFAULT_PROFILE,
    id: 'company-1',
    name: 'Sample KK',
    yearEndMonth: 3,
    consumptionStatus: 'taxable',
    hasPaidDirector: true,
    createdAt: createInstant(setupDate).toISOString(),
    consumptionConfirmedOn: setupDate,
    incorporatedOn: null,
    invoiceRegistrationNumber: null,
    profileHistory: [],
    ...fields,
  });
}

export interface CompanyDataOptions extends CompanyOptions {
  today?: IsoDate;
  procedures?: Procedure[];
  /** Marks every event that is due before this day as done on its due date. */
  doneBefore?: IsoDate;
}

export function buildCompanyData({
  today = TODAY,
  procedures = [],
  doneBefore = '',
  ...options
}: CompanyDataOptions = {}): CompanyData {
  const company = buildCompany({
    setupDate: today,
    consumptionConfirmedOn: today,
    ...options,
  });
  const data = regenerateEvents(
    { company, procedures, fiscalYears: [], events: [], removedEvents: [] },
    createContext(today),
  );
  const events = data.events.map((event): TaxEvent =>
    event.due < doneBefore
      ? {
          ...event,
          status: 'done',
          doneAt: createInstant(event.due).toISOString(),
        }
      : event,
  );
  return { ...data, events };
}

export function getEvent(
  data: CompanyData,
  ruleKey: RuleKey,
  period?: string,
): TaxEvent {
  const event = data.events.find(
    candidate =>
      candidate.ruleKey === ruleKey &&
      (period === undefined || candidate.period === period),
  );
  if (!event) {
    throw new Error(`No event has ruleKey=${ruleKey} and period=${period}`);
  }
  return event;
}

export function withEventFields(
  data: CompanyData,
  eventId: string,
  fields: Partial<TaxEvent>,
): CompanyData {
  const events = data.events.map(event =>
    event.id === eventId ? { ...event, ...fields } : event,
  );
  return { ...data, events };
}

export interface AppDataOptions extends Partial<
  Omit<AppData, 'settings' | 'device'>
> {
  isPro?: boolean;
  settings?: Partial<AppData['settings']>;
  device?: Partial<AppData['device']>;
}

export function buildAppData({
  isPro = false,
  settings,
  device,
  ...fields
}: AppDataOptions = {}): AppData {
  const entitlement = {
    isPro,
    productId: publisher.proProductId,
    verifiedAt: createInstant(TODAY).toISOString(),
  };
  return {
    ...EMPTY_DATA,
    ...fields,
    settings: { ...EMPTY_DATA.settings, ...settings },
    device: {
      ...EMPTY_DATA.device,
      entitlement: isPro ? entitlement : null,
      ...device,
    },
  };
}

/** Writes `data` to the fake storage, and makes the fake store agree with its entitlement. */
export async function seedServices(
  services: FakeServices,
  data: AppData,
): Promise<void> {
  services.billing.isSubscribed = data.device.entitlement?.isPro ?? false;
  await createDataWriter(services, null)(data);
}
