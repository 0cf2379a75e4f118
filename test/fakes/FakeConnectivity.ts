import type { Connectivity } from '../../src/services/Connectivity';
import { FaultInjector } from './FaultInjector';

export class FakeConnectivity implements Connectivity {
  faults = new FaultInjector<Connectivity>();
  isOnline = true;

  isConnected(): Promise<boolean> {
    return this.faults.runCall('isConnected', () => this.isOnline);
  }
}
