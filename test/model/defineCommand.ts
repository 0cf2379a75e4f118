import fc from 'fast-check';
import type { CompanyData } from '../../src/domain/company/companyData';
import type { TaxEvent } from '../../src/domain/events/taxEvent';
import type { ModelRun } from './ModelRun';

export interface Command {
  execute(run: ModelRun): Promise<unknown> | void;
  toString(): string;
}

export const noParameters = fc.constant(null);

export function defineCommand<Parameters>(
  name: string,
  parameters: fc.Arbitrary<Parameters>,
  execute: (run: ModelRun, parameters: Parameters) => Promise<unknown> | void,
): fc.Arbitrary<Command> {
  return parameters.map(values => ({
    execute: run => execute(run, values),
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
}

export function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** The command does nothing while there is no company. */
export function defineCompanyCommand<Parameters>(
  name: string,
  parameters: fc.Arbitrary<Parameters>,
  execute: (
    run: ModelRun,
    companyData: CompanyData,
    parameters: Parameters,
  ) => Promise<unknown> | void,
) {
  return defineCommand(
    name,
    fc.tuple(fc.nat(4), parameters),
    (run, [index, values]) => {
      const companyData = pickItem(run.data.companies, index);
      return companyData && execute(run, companyData, values);
    },
  );
}

/** Picks among the next few events, so that commands often meet on the same one. */
export function defineEventCommand<Parameters>(
  name: string,
  parameters: fc.Arbitrary<Parameters>,
  execute: (
    run: ModelRun,
    event: TaxEvent,
    parameters: Parameters,
  ) => Promise<unknown>,
) {
  return defineCompanyCommand(
    name,
    fc.tuple(fc.nat(11), parameters),
    (run, { events }, [index, values]) => {
      const { today } = run.store.state.getState();
      const event = pickItem(
        events.filter(({ due }) => due >= today),
        index,
      );
      return event && execute(run, event, values);
    },
  );
}
