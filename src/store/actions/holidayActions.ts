import { getJapanDate } from '../../domain/dates/japanTime';
import { parseHolidayFile } from '../../domain/holidays/parseHolidayFile';
import type { AppStore } from '../appStore';
import { assignDeviceData } from './settingsActions';

/** Records today's check before any request is made. Resolves to false if one is already recorded. */
async function recordDailyCheck(store: AppStore): Promise<boolean> {
  let isFirstCheck = false;
  await store.commit((data, { now }) => {
    const today = getJapanDate(now);
    isFirstCheck = data.device.holidaysCheckedOn !== today;
    return isFirstCheck
      ? assignDeviceData(data, { holidaysCheckedOn: today })
      : data;
  });
  return isFirstCheck;
}

/**
 * Downloads the published holiday file, at most once a day, and saves it if it is newer than the
 * table in use. Rejects, keeping that table, if the download fails or the file is invalid.
 */
export async function refreshHolidayFile(store: AppStore): Promise<void> {
  const { holidaySource, connectivity } = store.services;
  if (
    holidaySource === null ||
    !(await connectivity.isConnected()) ||
    !(await recordDailyCheck(store))
  ) {
    return;
  }
  const json = await holidaySource.downloadHolidayFile();
  await store.commit((data, { now, holidays }) => {
    const holidayFile = parseHolidayFile(json, getJapanDate(now));
    return holidayFile.publishedOn > holidays.dataDate
      ? assignDeviceData(data, { holidayFile })
      : data;
  });
}
