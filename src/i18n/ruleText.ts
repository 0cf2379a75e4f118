/** The user-facing content of one rule in one language. The statutory basis sits in the rule table. */
export interface RuleText {
  /** The filing's name; short enough for a list row. */
  title: string;
  /** One sentence on what the filing is. */
  explanation: string;
  /** Where it is filed or paid; a few words. */
  office: string;
  /** The time limit without any concrete date; a few words. */
  timeLimit: string;
  /**
   * How the date was counted. For a first-year or procedure rule, `{{date}}` is the
   * incorporation or procedure date.
   */
  counting: string;
  /** Cautions that every user sees. */
  notes: string[];
  /** What happens if it is late, and what to do now. */
  lateNote: string;
  /** The checklist, three to six steps. Stored ticks are indexes into it, so only append. */
  steps: string[];
}
