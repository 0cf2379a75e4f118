import { getJapanDate } from '../../src/domain/dates/japanTime';
import { NEW_INVOICE_URL } from '../../src/domain/invoice/invoiceLink';
import { getStoreUrls } from '../../src/domain/invoice/storeUrls';
import {
  createEventUrl,
  HOME_URL,
  PAYWALL_URL,
} from '../../src/domain/links/appLinks';
import { readData } from '../../src/store/persistence/readData';
import {
  Choice,
  Controls,
  FAULT_MODES,
  PanelSection,
  type PanelProps,
} from './controls';

const APP_MODES = ['installed', 'not installed', 'failing'] as const;
const STORE_MODES = ['store app', 'web only', 'failing'] as const;

type AppMode = (typeof APP_MODES)[number];
type StoreMode = (typeof STORE_MODES)[number];

export function InvoicePanel({ services }: PanelProps) {
  const { clock, connectivity, incomingLinks, lifecycle, linkOpener } =
    services;
  const { storeAppUrl, webUrl } = getStoreUrls(services.platform);

  function isFailing(url: string): boolean {
    return linkOpener.failingUrlPrefixes.includes(url);
  }

  function setFailing(url: string, shouldFail: boolean) {
    const others = linkOpener.failingUrlPrefixes.filter(
      prefix => prefix !== url,
    );
    linkOpener.failingUrlPrefixes = shouldFail ? [...others, url] : others;
  }

  function getAppMode(): AppMode {
    if (!linkOpener.isInvoiceAppInstalled) {
      return 'not installed';
    }
    return isFailing(NEW_INVOICE_URL) ? 'failing' : 'installed';
  }

  function setAppMode(mode: AppMode) {
    if (mode === 'not installed') {
      linkOpener.uninstallInvoiceApp();
    } else {
      linkOpener.installInvoiceApp();
    }
    setFailing(NEW_INVOICE_URL, mode === 'failing');
    // On a phone the user leaves Kijitsu to install or remove an app.
    lifecycle.enterForeground();
  }

  function getStoreMode(): StoreMode {
    if (isFailing(webUrl)) {
      return 'failing';
    }
    return isFailing(storeAppUrl) ? 'web only' : 'store app';
  }

  function setStoreMode(mode: StoreMode) {
    setFailing(storeAppUrl, mode !== 'store app');
    setFailing(webUrl, mode === 'failing');
  }

  /** Links to an upcoming event of the newest company. */
  async function sendEventLink() {
    const result = await readData(services.storage);
    const today = getJapanDate(clock.getNow());
    const companies = result.status === 'complete' ? result.data.companies : [];
    const event = companies.at(-1)?.events.find(({ due }) => due >= today);
    if (event) {
      incomingLinks.sendUrl(createEventUrl(event.id));
    }
  }

  return (
    <PanelSection title="Invoicing app and links">
      <Choice
        label="Invoicing app"
        options={APP_MODES}
        value={getAppMode()}
        onChange={setAppMode}
      />
      <Choice
        label="Install check"
        options={FAULT_MODES}
        value={linkOpener.faults.getMode('canOpenUrl')}
        onChange={mode => linkOpener.faults.setMode(mode, 'canOpenUrl')}
      />
      <Choice
        label="Store page"
        options={STORE_MODES}
        value={getStoreMode()}
        onChange={setStoreMode}
      />
      <Choice
        label="Network"
        options={['online', 'offline']}
        value={connectivity.isOnline ? 'online' : 'offline'}
        onChange={mode => {
          connectivity.isOnline = mode === 'online';
        }}
      />
      <Controls label="Send a link">
        <button onClick={sendEventLink}>event</button>
        <button
          onClick={() => incomingLinks.sendUrl(createEventUrl('unknown'))}
        >
          unknown
        </button>
        <button onClick={() => incomingLinks.sendUrl(HOME_URL)}>home</button>
        <button onClick={() => incomingLinks.sendUrl(PAYWALL_URL)}>
          paywall
        </button>
      </Controls>
    </PanelSection>
  );
}
