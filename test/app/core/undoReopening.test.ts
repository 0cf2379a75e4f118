import type { CompanyEdit } from '../../../src/domain/company/companyEdit';
import type { TaxEvent } from '../../../src/domain/events/taxEvent';
import { editCompany } from '../../../src/store/actions/companyActions';
import {
  markEventDone,
  reopenEvent,
  restoreDoneEvent,
} from '../../../src/store/actions/eventActions';
import { findEvent } from '../../../src/store/selectors';
import { buildCompanyData, getEvent } from '../../builders';
import { startProStore } from '../../reconcilerSetup';

const companyData = buildCompanyData();

/** Marks `event` done, edits its company, reopens the event and undoes that. */
async function undoReopeningAfterEdit(
  event: TaxEvent,
  edit: Omit<CompanyEdit, 'details'>,
) {
  const { store } = await startProStore();
  const findCurrentEvent = () =>
    findEvent(store.state.getState().data, event.id);
  await markEventDone(store, event);
  await editCompany(store, event.companyId, { details: {}, ...edit });
  const doneEvent = findCurrentEvent();
  if (!doneEvent) {
    throw new Error(`The edit removed eventId=${event.id}`);
  }
  await reopenEvent(store, doneEvent);
  await restoreDoneEvent(store, doneEvent);
  return findCurrentEvent();
}

test('Undo returns a done event that the rules no longer generate', async () => {
  const event = await undoReopeningAfterEdit(
    getEvent(companyData, 'withholding_monthly', '2026-12'),
    {
      profileChanges: { withholdingSpecial: true },
      effectiveFrom: '2026-12-01',
    },
  );

  expect(event?.status).toBe('done');
});

test('Undo returns the due date that the event was filed against', async () => {
  const event = await undoReopeningAfterEdit(
    getEvent(companyData, 'corporate_final', '2026-04..2027-03'),
    { profileChanges: { hasFilingExtension: true }, effectiveFrom: null },
  );

  expect(event?.due).toBe('2027-05-31');
});
