export interface HolidaySource {
  /** Downloads the published holiday file. Rejects on an HTTP error, a timeout or an oversized body. */
  downloadHolidayFile(): Promise<string>;
}
