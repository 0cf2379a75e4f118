import notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import { AppState, Linking, Platform } from 'react-native';
import calendarEvents from 'react-native-calendar-events';
import fileSystem from 'react-native-fs';
import * as htmlToPdf from 'react-native-html-to-pdf';
import * as iap from 'react-native-iap';
import LinearGradient from 'react-native-linear-gradient';
import * as localize from 'react-native-localize';
import share from 'react-native-share';
import { publisher } from '../../constants/publisher';
import { createHolidaySource } from '../createHolidaySource';
import type { Services } from '../Services';
import { createAppLifecycle } from './createAppLifecycle';
import { createBilling } from './createBilling';
import { createCalendarSync } from './createCalendarSync';
import { createClock } from './createClock';
import { createConnectivity } from './createConnectivity';
import { createFilePicker } from './createFilePicker';
import { createFileSharing } from './createFileSharing';
import { createGradient } from './createGradient';
import { createHourDialog, createHourSpinner } from './createHourPicker';
import { createIncomingLinks } from './createIncomingLinks';
import { createLinkOpener } from './createLinkOpener';
import { createLocale } from './createLocale';
import { createPdfRenderer } from './createPdfRenderer';
import { createReminderScheduler } from './createReminderScheduler';
import { createTemporaryFiles } from './createTemporaryFiles';
import { createWidgetStore } from './createWidgetStore';
import NativeWidgetStore from './NativeWidgetStore';

/** The name is that of the database file. Changing it loses every user's data. */
const DATA_STORE_NAME = 'kijitsu';
const DEVICE_STORE_NAME = 'kijitsu-device';

export function createDeviceServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const clock = createClock();
  const temporaryFiles = createTemporaryFiles(fileSystem, clock);
  const { holidayFileUrl, proProductId } = publisher;

  return {
    platform,
    clock,
    storage: createAsyncStorage(DATA_STORE_NAME),
    lifecycle: createAppLifecycle(AppState),
    locale: createLocale(localize),
    reminders: createReminderScheduler({
      notifee,
      platform,
      deviceStorage: createAsyncStorage(DEVICE_STORE_NAME),
    }),
    calendar: createCalendarSync({ library: calendarEvents, platform, clock }),
    billing: createBilling({ iap, productId: proProductId, clock }),
    pdfRenderer: createPdfRenderer(htmlToPdf, temporaryFiles),
    fileSharing: createFileSharing(share, temporaryFiles),
    filePicker: createFilePicker(documentPicker, fileSystem),
    linkOpener: createLinkOpener(Linking),
    incomingLinks: createIncomingLinks({ linking: Linking, notifee, platform }),
    connectivity: createConnectivity(NetInfo),
    holidaySource:
      holidayFileUrl === null
        ? null
        : createHolidaySource({ url: holidayFileUrl, fetch, clock }),
    widgetStore: createWidgetStore(NativeWidgetStore),
    views: {
      Gradient: createGradient(LinearGradient),
      HourPicker:
        platform === 'ios'
          ? createHourSpinner(DateTimePicker)
          : createHourDialog(DateTimePickerAndroid),
    },
  };
}
