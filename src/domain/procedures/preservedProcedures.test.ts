import { getEvent, withEventFields } from '../../../test/builders';
import {
  buildFirstHire,
  buildProcedure,
  NOBODY,
  saveProcedures,
} from '../../../test/procedureBuilders';

test("a hire's start of pay keeps its memo when a new date makes it unnecessary", () => {
  const hired = saveProcedures(
    NOBODY,
    buildFirstHire('2027-02-01'),
    buildProcedure('payroll_start', '2027-03-01'),
  );
  const { id } = getEvent(hired, 'payroll_office_notice', '2027-02-01');

  const moved = saveProcedures(
    withEventFields(hired, id, { memo: 'Filed online' }),
    buildFirstHire('2027-01-20'),
  );

  expect(moved.events).toContainEqual(
    expect.objectContaining({ id, memo: 'Filed online' }),
  );
});
