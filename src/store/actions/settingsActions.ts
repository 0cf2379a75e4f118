import type { Settings } from '../../domain/settings';
import type { AppData, DeviceData } from '../appData';
import type { AppStore } from '../appStore';

export function assignSettings(
  data: AppData,
  changes: Partial<Settings>,
): AppData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function assignDeviceData(
  data: AppData,
  changes: Partial<DeviceData>,
): AppData {
  return { ...data, device: { ...data.device, ...changes } };
}

export function setLanguage(
  store: AppStore,
  language: Settings['language'],
): Promise<void> {
  return store.commit(data => assignSettings(data, { language }));
}
