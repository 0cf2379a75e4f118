import type { IsoDate } from '../dates/isoDate';

/** One event, as finished text in the user's language. */
export interface ChecklistRow {
  title: string;
  due: IsoDate;
  status: string;
  memo: string;
  period: string;
  category: string;
  originalDue: IsoDate;
  /** Empty for an open event. */
  doneOn: IsoDate;
}

export interface ChecklistItem {
  title: string;
  due: string;
  /** Category, period, office and the like. */
  details: string[];
  status: string;
  state: 'open' | 'done' | 'overdue';
  steps: { text: string; isCompleted: boolean }[];
  memo: string;
}

export interface ChecklistMonth {
  title: string;
  progress: string;
  items: ChecklistItem[];
}

/** A fiscal year's printed checklist, as finished text in the user's language. */
export interface ChecklistDocument {
  language: string;
  title: string;
  companyName: string;
  year: string;
  createdOn: string;
  progress: string;
  /** From 0 to 1. */
  doneRatio: number;
  months: ChecklistMonth[];
  memoLabel: string;
  footer: string;
}
