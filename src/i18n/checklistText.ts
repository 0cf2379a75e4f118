import type { CompanyData } from '../domain/company/companyData';
import type { IsoDate } from '../domain/dates/isoDate';
import { getJapanDate } from '../domain/dates/japanTime';
import { getMonth, getMonthStart } from '../domain/dates/month';
import {
  getProgress,
  groupEvents,
  listYearEvents,
} from '../domain/events/eventQueries';
import { getTiming } from '../domain/events/eventTiming';
import type { TaxEvent } from '../domain/events/taxEvent';
import type {
  ChecklistDocument,
  ChecklistItem,
  ChecklistRow,
} from '../domain/exports/checklist';
import type { FiscalYear } from '../domain/fiscalYears/fiscalYear';
import { RULES } from '../domain/rules/rules';
import { formatDate, formatDateRange, formatYearName } from './dateText';
import { getCountdownText, getEventTitle, getPeriodText } from './eventText';
import { getLanguage, type Translator } from './i18n';

/** Returns a function that gives an event's title, with the person's name if its procedure has one. */
function createTitleGetter(t: Translator, { procedures }: CompanyData) {
  const proceduresById = new Map(
    procedures.map(procedure => [procedure.id, procedure]),
  );
  return (event: TaxEvent): string => {
    const procedure = proceduresById.get(event.procedureId ?? '');
    const title = getEventTitle(t, event, procedure);
    return procedure?.personName
      ? title + t('exports.personSuffix', { name: procedure.personName })
      : title;
  };
}

export function listChecklistRows(
  t: Translator,
  companyData: CompanyData,
  year: FiscalYear,
): ChecklistRow[] {
  const getTitle = createTitleGetter(t, companyData);
  return listYearEvents(companyData, year).map(event => ({
    title: getTitle(event),
    due: event.due,
    status: t(`schedule.statuses.${event.status}`),
    memo: event.memo,
    period: getPeriodText(t, event),
    category: t(`event.categories.${event.category}`),
    originalDue: event.originalDue,
    doneOn: event.doneAt === null ? '' : getJapanDate(event.doneAt),
  }));
}

function describeStatus(
  t: Translator,
  event: TaxEvent,
  today: IsoDate,
): Pick<ChecklistItem, 'state' | 'status'> {
  if (event.doneAt !== null) {
    const date = formatDate(t, getJapanDate(event.doneAt), 'numeric');
    return { state: 'done', status: t('exports.document.doneOn', { date }) };
  }
  const timing = getTiming(event, today);
  // A printed page is read on later days, so it holds no count of days.
  switch (timing.state) {
    case 'overdue':
      return { state: 'overdue', status: t('exports.document.overdue') };
    case 'backfilled':
    case 'pastTarget':
    case 'closed':
      return { state: 'open', status: getCountdownText(t, timing) };
    default:
      return { state: 'open', status: t('schedule.statuses.open') };
  }
}

function listDetails(t: Translator, event: TaxEvent): string[] {
  const { ruleKey, originalDue } = event;
  const { kind } = RULES[ruleKey];
  const details: string[] = [t(`event.categories.${event.category}`)];
  if (event.procedureId === null) {
    details.push(getPeriodText(t, event));
  }
  if (kind) {
    details.push(t(`event.kinds.${kind}`));
  }
  if (ruleKey !== 'custom_deadline') {
    details.push(t(`rules.${ruleKey}.office`));
  }
  if (originalDue !== event.due) {
    const date = formatDate(t, originalDue, 'short');
    details.push(t('exports.document.originalDue', { date }));
  }
  return details;
}

export function buildChecklistDocument(
  t: Translator,
  companyData: CompanyData,
  year: FiscalYear,
  today: IsoDate,
): ChecklistDocument {
  const getTitle = createTitleGetter(t, companyData);
  const buildItem = (event: TaxEvent): ChecklistItem => ({
    ...describeStatus(t, event, today),
    title: getTitle(event),
    due: formatDate(t, event.due, 'short'),
    details: listDetails(t, event),
    steps: t(`rules.${event.ruleKey}.steps`, { returnObjects: true }).map(
      (text, index) => ({
        text,
        isCompleted: event.completedSteps.includes(index),
      }),
    ),
    memo: event.memo,
  });
  const formatProgress = (events: TaxEvent[]) =>
    t('schedule.monthProgress', { ...getProgress(events) });

  const yearEvents = listYearEvents(companyData, year);
  const { doneCount, totalCount } = getProgress(yearEvents);
  const eventsByMonth = groupEvents(yearEvents, event => getMonth(event.due));
  return {
    language: getLanguage(t),
    title: t('exports.document.title'),
    companyName: companyData.company.name,
    year: t('exports.document.year', {
      name: formatYearName(t, year),
      range: formatDateRange(t, year),
    }),
    createdOn: t('settings.asOf', { date: formatDate(t, today, 'long') }),
    progress: formatProgress(yearEvents),
    doneRatio: totalCount === 0 ? 0 : doneCount / totalCount,
    months: [...eventsByMonth].map(([month, events]) => ({
      title: formatDate(t, getMonthStart(month), 'yearMonth'),
      progress: formatProgress(events),
      items: events.map(buildItem),
    })),
    memoLabel: t('detail.memo.title'),
    footer: t('settings.disclaimer'),
  };
}
