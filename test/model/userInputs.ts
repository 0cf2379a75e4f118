import type { TaxEvent } from '../../src/domain/events/taxEvent';
import type { AppData } from '../../src/store/appData';

export type UserInput = Pick<TaxEvent, 'status' | 'memo'>;

/** The model: the tick and memo of each event id that has either. */
export type UserInputs = Record<string, UserInput>;

function hasInput({ status, memo }: UserInput): boolean {
  return status === 'done' || memo !== '';
}

export function readUserInputs({ companies }: AppData): UserInputs {
  return Object.fromEntries(
    companies
      .flatMap(({ events, removedEvents }) => [...events, ...removedEvents])
      .filter(hasInput)
      .map(({ id, status, memo }) => [id, { status, memo }]),
  );
}

export function assignInput(
  inputs: UserInputs,
  eventId: string,
  change: Partial<UserInput>,
): UserInputs {
  const { [eventId]: previous, ...others } = inputs;
  const input: UserInput = { status: 'open', memo: '', ...previous, ...change };
  return hasInput(input) ? { ...others, [eventId]: input } : others;
}

/** An event's id starts with its company's or procedure's, and the model's procedure ids start with their company's. */
export function removeInputsOf(
  inputs: UserInputs,
  ownerId: string,
): UserInputs {
  return Object.fromEntries(
    Object.entries(inputs).filter(
      ([eventId]) => !new RegExp(`^${ownerId}[:_]`).test(eventId),
    ),
  );
}
