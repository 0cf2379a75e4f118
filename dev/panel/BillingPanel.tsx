import { PURCHASE_OUTCOMES } from '../fakes/FakeBilling';
import {
  Choice,
  Controls,
  FAULT_MODES,
  PanelSection,
  type PanelProps,
} from './controls';

const QUERIES = [
  { label: 'Price', method: 'getProduct' },
  { label: 'Restore', method: 'restorePurchases' },
  { label: 'Status query', method: 'getCurrentEntitlement' },
] as const;

export function BillingPanel({ services }: PanelProps) {
  const { billing, lifecycle } = services;
  const unfinishedCount = billing.transactions.filter(
    ({ isFinished }) => !isFinished,
  ).length;

  function setSubscribed(isSubscribed: boolean) {
    billing.isSubscribed = isSubscribed;
    // The app queries the store on foreground.
    lifecycle.enterForeground();
  }

  return (
    <PanelSection title="Billing">
      <Choice
        label="Pro"
        options={['off', 'on']}
        value={billing.isSubscribed ? 'on' : 'off'}
        onChange={value => setSubscribed(value === 'on')}
      />
      <Choice
        label="Purchase"
        options={PURCHASE_OUTCOMES}
        value={billing.purchaseOutcome}
        onChange={outcome => {
          billing.purchaseOutcome = outcome;
        }}
      />
      {QUERIES.map(({ label, method }) => (
        <Choice
          key={method}
          label={label}
          options={FAULT_MODES}
          value={billing.faults.getMode(method)}
          onChange={mode => billing.faults.setMode(mode, method)}
        />
      ))}
      <Controls label="Store">
        <button onClick={() => billing.completePurchase()}>
          Complete a late purchase
        </button>
        <button
          onClick={() => {
            billing.isSubscribed = true;
          }}
        >
          Add a purchase to restore
        </button>
      </Controls>
      <Controls label="Transactions">
        {billing.transactions.length} completed, {unfinishedCount} unfinished
      </Controls>
    </PanelSection>
  );
}
