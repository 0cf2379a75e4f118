import { publisher } from '../../src/constants/publisher';
import type { LinkOpener } from '../../src/services/LinkOpener';
import { ListenerSet } from '../../src/services/ListenerSet';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { FaultInjector } from './FaultInjector';

export class FakeLinkOpener implements LinkOpener {
  faults = new FaultInjector<LinkOpener>();
  /** The URL schemes that an installed app accepts: at first, a browser's and the app stores'. */
  installedSchemes = new Set(['https', 'itms-apps', 'market']);
  /** A URL that starts with one of these fails to open, although its scheme is installed. */
  failingUrlPrefixes: string[] = [];
  openedUrls: string[] = [];
  systemSettingsOpenCount = 0;
  private openListeners = new ListenerSet<string>();

  get isInvoiceAppInstalled(): boolean {
    return this.installedSchemes.has(publisher.invoiceApp.urlScheme);
  }

  installInvoiceApp(): void {
    this.installedSchemes.add(publisher.invoiceApp.urlScheme);
  }

  uninstallInvoiceApp(): void {
    this.installedSchemes.delete(publisher.invoiceApp.urlScheme);
  }

  /** `listener` plays the app that receives each opened URL. */
  addOpenListener(listener: (url: string) => void): Unsubscribe {
    return this.openListeners.addListener(listener);
  }

  canOpenUrl(url: string): Promise<boolean> {
    return this.faults.runCall('canOpenUrl', () =>
      this.hasInstalledScheme(url),
    );
  }

  openUrl(url: string): Promise<void> {
    return this.faults.runCall('openUrl', () => {
      if (
        !this.hasInstalledScheme(url) ||
        this.failingUrlPrefixes.some(prefix => url.startsWith(prefix))
      ) {
        throw new Error(`No app opened url=${url}`);
      }
      this.openedUrls.push(url);
      this.openListeners.emitEvent(url);
    });
  }

  openSystemSettings(): Promise<void> {
    return this.faults.runCall('openSystemSettings', () => {
      this.systemSettingsOpenCount += 1;
    });
  }

  private hasInstalledScheme(url: string): boolean {
    return this.installedSchemes.has(url.slice(0, url.indexOf(':')));
  }
}
