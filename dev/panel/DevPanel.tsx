import { useEffect, useReducer } from 'react';
import { getJapanDate } from '../../src/domain/dates/japanTime';
import { LANGUAGES } from '../../src/domain/language';
import { createInstant } from '../../test/builders';
import {
  createPreviewUrl,
  type PreviewOptions,
} from '../preview/previewOptions';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { BillingPanel } from './BillingPanel';
import {
  Choice,
  Controls,
  FAULT_MODES,
  PanelSection,
  type PanelProps,
} from './controls';
import { FilePanel } from './FilePanel';
import { InvoicePanel } from './InvoicePanel';
import { ReminderPanel } from './ReminderPanel';

const REFRESH_INTERVAL_MS = 300;

function reloadWith(name: keyof PreviewOptions, value: string): void {
  location.assign(createPreviewUrl(name, value));
}

export function DevPanel({
  services,
  options,
}: PanelProps & { options: PreviewOptions }) {
  const { clock, lifecycle, locale, storage } = services;
  const [, refreshPanel] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(() => {
      if (document.querySelector('#panel')?.checkVisibility()) {
        refreshPanel();
      }
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  function setToday(date: string) {
    // A date input reports partial years while the user types.
    if (date >= '2018') {
      history.replaceState(null, '', createPreviewUrl('today', date));
      clock.setNow(createInstant(date));
      lifecycle.enterForeground();
    }
  }

  return (
    <>
      <PanelSection title="Preview">
        <Choice
          label="Scenario"
          options={SCENARIO_NAMES}
          value={options.scenario}
          onChange={name => reloadWith('scenario', name)}
        />
        <Controls label="Today">
          <input
            type="date"
            aria-label="Today"
            defaultValue={getJapanDate(clock.getNow())}
            onChange={event => setToday(event.target.value)}
          />
        </Controls>
        <Choice
          label="Language"
          options={LANGUAGES}
          value={locale.getDeviceLanguage()}
          onChange={language => reloadWith('language', language)}
        />
        <Choice
          label="Platform"
          options={['ios', 'android']}
          value={options.platform}
          onChange={platform => reloadWith('platform', platform)}
        />
        <Choice
          label="Storage writes"
          options={FAULT_MODES}
          value={storage.faults.getMode('setMany')}
          onChange={mode => {
            storage.faults.setMode(mode, 'setMany');
            storage.faults.completeHungCalls();
          }}
        />
        <Controls label="App">
          <button onClick={() => lifecycle.enterForeground()}>
            Foreground
          </button>
          <button
            onClick={() => storage.clearEntries().then(() => location.reload())}
          >
            Reset data
          </button>
        </Controls>
      </PanelSection>
      <BillingPanel services={services} />
      <InvoicePanel services={services} />
      <ReminderPanel services={services} />
      <FilePanel services={services} />
    </>
  );
}
