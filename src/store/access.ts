import type { ProFeature } from '../domain/entitlement';
import type { AppData } from './appData';

export class ProRequiredError extends Error {
  constructor(readonly feature: ProFeature) {
    super(`feature=${feature} requires the Pro entitlement`);
    this.name = 'ProRequiredError';
  }
}

export function isPro(data: AppData): boolean {
  return data.device.entitlement?.isPro ?? false;
}

/** Without Pro, only the oldest company can be edited. */
export function isCompanyEditable(data: AppData, companyId: string): boolean {
  return isPro(data) || data.companies[0]?.company.id === companyId;
}

/** The one entitlement check. Every store action that a free user may not take calls it. */
export function assertPro(data: AppData, feature: ProFeature): void {
  if (!isPro(data)) {
    throw new ProRequiredError(feature);
  }
}

export function assertCompanyEditable(data: AppData, companyId: string): void {
  if (!isCompanyEditable(data, companyId)) {
    assertPro(data, 'companies');
  }
}
