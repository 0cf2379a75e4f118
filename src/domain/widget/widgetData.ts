import type { IsoDate } from '../dates/isoDate';
import type { Category } from '../rules/ruleKeys';

/** How many days, from today, the document covers. */
export const WIDGET_SNAPSHOT_COUNT = 60;

/** The medium widget draws this many events; the small one draws the first. */
export const MAX_WIDGET_EVENT_COUNT = 3;

export const WIDGET_STATES = [
  'events',
  'locked',
  'noCompany',
  'nothingDue',
] as const;

export type WidgetState = (typeof WIDGET_STATES)[number];

/** `overdue` is red and `soon` is yellow. An advisory event past its target is `soon`. */
export const WIDGET_TONES = ['overdue', 'soon', 'plain'] as const;

export type WidgetTone = (typeof WIDGET_TONES)[number];

/** One deadline as seen on its snapshot's date. It holds no memo and no person's name. */
export interface WidgetEvent {
  title: string;
  company: string;
  /** For the medium widget: `1/12`. */
  shortDate: string;
  /** For the small widget: `1月12日（火）`. */
  longDate: string;
  /** For the medium widget and screen readers: `あと3日`, `Overdue 2 days`. */
  countdown: string;
  /** The text of `countdown` before its number, spaces included: `あと`, `Overdue `. */
  countdownPrefix: string;
  /** The small widget's large figure: `3`. All of `countdown` if it has no number: `今日`. */
  countdownNumber: string;
  /** The text of `countdown` after its number, spaces included: `日`, ` days`. */
  countdownSuffix: string;
  tone: WidgetTone;
  category: Category;
  /** `kijitsu://events/<percent-encoded event id>` */
  url: string;
}

/** What the widgets show on one day. Every text is final and localized. */
export interface WidgetSnapshot {
  /** The date in Japan on which this snapshot is shown. */
  date: IsoDate;
  /** Selects the icon that is drawn with `message`. */
  state: WidgetState;
  /** The title above the rows or the message: `これからの期限`. */
  heading: string;
  /**
   * The company of all `events`, drawn once beside the heading. Empty if they belong to
   * several companies, in which case each row names its own, or if there are no events.
   */
  sharedCompany: string;
  /** Drawn when `events` is empty; otherwise an empty string. Keep it to two short lines. */
  message: string;
  /** Opened by a tap outside an event: `kijitsu://paywall` if locked, else `kijitsu://home`. */
  url: string;
  /** The soonest first, at most `MAX_WIDGET_EVENT_COUNT`. Empty unless `state` is `events`. */
  events: WidgetEvent[];
}

/**
 * The JSON document that the app writes for the home-screen widgets. Native code picks the
 * snapshot of today's date in Japan and draws it. WidgetData.swift and WidgetData.kt mirror
 * these types, and require every field.
 */
export interface WidgetData {
  /** One for each consecutive day, in date order. */
  snapshots: WidgetSnapshot[];
  /** Shown on a day that has no snapshot: a request to open the app. */
  openAppMessage: string;
}
