import type { ReactNode } from 'react';
import type { FaultMode } from '../../test/fakes/FaultInjector';
import type { PreviewServices } from '../preview/createPreviewServices';

/** `DevPanel` renders its sections again on an interval, so they read and set the fakes' fields directly. */
export interface PanelProps {
  services: PreviewServices;
}

export const FAULT_MODES: FaultMode[] = ['succeed', 'fail', 'hang'];

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Controls({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <div className="controls" role="group" aria-label={label}>
      <span className="label">{label}</span>
      {children}
    </div>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Buttons instead of a select, which an open sheet's focus trap would close. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Controls label={label}>
      {options.map(option => (
        <button
          key={option}
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {option}
        </button>
      ))}
    </Controls>
  );
}
