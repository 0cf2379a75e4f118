import type { ReactNode } from 'react';
import type { PermissionState } from '../../src/services/ReminderScheduler';
import type { FaultInjector } from '../../test/fakes/FaultInjector';
import { Choice, Controls, FAULT_MODES, type PanelProps } from './controls';

const PERMISSION_STATES = ['undetermined', 'granted', 'denied'] as const;
const PERMISSION_ANSWERS = ['granted', 'denied'] as const;

interface PermissionControlsProps extends PanelProps {
  fake: {
    permissionState: PermissionState;
    permissionAnswer: (typeof PERMISSION_ANSWERS)[number];
  };
}

export function PermissionControls({
  services,
  fake,
}: PermissionControlsProps) {
  return (
    <>
      <Choice
        label="Permission"
        options={PERMISSION_STATES}
        value={fake.permissionState}
        onChange={state => {
          // A permission changes in the system settings, from which the user returns.
          fake.permissionState = state;
          services.lifecycle.enterForeground();
        }}
      />
      <Choice
        label="Prompt answer"
        options={PERMISSION_ANSWERS}
        value={fake.permissionAnswer}
        onChange={answer => {
          fake.permissionAnswer = answer;
        }}
      />
    </>
  );
}

interface FaultControlsProps<Service> {
  faults: FaultInjector<Service>;
  /** The label of each method that has a control. */
  methods: [label: string, method: keyof Service][];
}

export function FaultControls<Service>({
  faults,
  methods,
}: FaultControlsProps<Service>) {
  return (
    <>
      {methods.map(([label, method]) => (
        <Choice
          key={label}
          label={label}
          options={FAULT_MODES}
          value={faults.getMode(method)}
          onChange={mode => faults.setMode(mode, method)}
        />
      ))}
      {faults.hungCallCount > 0 && (
        <Controls label="Hung calls">
          <button onClick={() => faults.completeHungCalls()}>
            Complete {faults.hungCallCount}
          </button>
        </Controls>
      )}
    </>
  );
}

const LINK_ITEM_STYLE = {
  width: '100%',
  marginBottom: 4,
  borderRadius: 6,
  textAlign: 'left',
  whiteSpace: 'pre-wrap',
} as const;

interface LinkItemProps extends PanelProps {
  url: string;
  children: ReactNode;
}

/** A list item that sends `url` to the app when it is pressed. */
export function LinkItem({ services, url, children }: LinkItemProps) {
  return (
    <li>
      <button
        style={LINK_ITEM_STYLE}
        onClick={() => services.incomingLinks.sendUrl(url)}
      >
        {children}
      </button>
    </li>
  );
}
