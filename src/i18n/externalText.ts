import type { CompanyData } from '../domain/company/companyData';
import type { IsoDate } from '../domain/dates/isoDate';
import { findProcedure } from '../domain/events/eventQueries';
import type { Timing } from '../domain/events/eventTiming';
import type { TaxEvent } from '../domain/events/taxEvent';
import { RULES } from '../domain/rules/rules';
import { formatDate, type DateStyle } from './dateText';
import { getCountdownText, getEventTitle, getPeriodText } from './eventText';
import type { Translator } from './i18n';

/**
 * The text of events for notifications, calendar entries and the widget. It holds no memo and no
 * person's name. Hundreds of events share a few titles and dates, so each is formatted once.
 */
export class ExternalText {
  private cache = new Map<string, string>();

  constructor(
    readonly t: Translator,
    private companies: CompanyData[],
  ) {}

  getCompanyName(event: TaxEvent): string {
    return this.findCompanyData(event)?.company.name ?? '';
  }

  /** Labels an advisory or optional event as such. */
  getTitle(event: TaxEvent): string {
    return this.getCached(`title ${event.ruleKey} ${event.procedureId}`, () => {
      const companyData = this.findCompanyData(event);
      const procedure = companyData && findProcedure(companyData, event);
      const title = getEventTitle(this.t, event, procedure);
      const { kind } = RULES[event.ruleKey];
      return kind
        ? this.t('reminders.titleWithKind', {
            title,
            kind: this.t(`event.kinds.${kind}`),
          })
        : title;
    });
  }

  /** The title, followed by the period if the event recurs. */
  getFullTitle(event: TaxEvent): string {
    if (event.procedureId !== null) {
      return this.getTitle(event);
    }
    return this.getCached(`fullTitle ${event.ruleKey} ${event.period}`, () =>
      this.joinParts(this.getTitle(event), getPeriodText(this.t, event)),
    );
  }

  getCountdown(timing: Timing): string {
    return this.getCached(
      `countdown ${timing.state} ${timing.daysRemaining}`,
      () => getCountdownText(this.t, timing),
    );
  }

  /** The distinct names of the companies of `events`. */
  listCompanyNames(events: TaxEvent[]): string {
    const names = new Set(events.map(event => this.getCompanyName(event)));
    return [...names].join(
      this.getCached('listSeparator', () => this.t('reminders.listSeparator')),
    );
  }

  formatDate(date: IsoDate, style: DateStyle): string {
    return this.getCached(`date ${date} ${style}`, () =>
      formatDate(this.t, date, style),
    );
  }

  joinParts(...parts: string[]): string {
    return parts.join(
      this.getCached('separator', () => this.t('formats.separator')),
    );
  }

  private findCompanyData(event: TaxEvent): CompanyData | undefined {
    return this.companies.find(({ company }) => company.id === event.companyId);
  }

  private getCached(key: string, createText: () => string): string {
    const text = this.cache.get(key) ?? createText();
    this.cache.set(key, text);
    return text;
  }
}
