import {
  buildAppData,
  buildCompanyData,
  createInstant,
  TODAY,
  withEventFields,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { flushPromises } from '../../../test/flushPromises';
import { createDataWriter, STORAGE_TIMEOUT_MS } from './dataWriter';
import { readData } from './readData';

const firstCompany = buildCompanyData();
const secondCompany = buildCompanyData({ id: 'company-0' });
const data = buildAppData({ companies: [firstCompany, secondCompany] });
const withoutSecond = { ...data, companies: [firstCompany] };

async function createWriterWithData() {
  const services = createFakeServices({
    now: createInstant(TODAY),
    language: 'en',
  });
  const writeData = createDataWriter(services, null);
  await writeData(data);
  return { ...services, writeData };
}

test('written data reads back unchanged, with its company order', async () => {
  const { storage } = await createWriterWithData();

  expect(await readData(storage)).toEqual({ status: 'complete', data });
});

test('unchanged data is not written again', async () => {
  const { storage, writeData } = await createWriterWithData();

  await writeData({ ...data });

  expect(storage.writes).toHaveLength(1);
});

test("a deleted company's records are removed", async () => {
  const { storage, writeData } = await createWriterWithData();

  await writeData(withoutSecond);
  await flushPromises();

  expect(
    [...storage.entries.keys()].filter(key => key.includes('company-0')),
  ).toEqual([]);
});

test('a deletion holds even if its records cannot be removed', async () => {
  const { storage, writeData } = await createWriterWithData();
  storage.faults.setMode('fail', 'removeMany');

  await writeData(withoutSecond);

  expect(await readData(storage)).toEqual({
    status: 'complete',
    data: withoutSecond,
  });
});

test('the next write undoes a write that timed out and then landed', async () => {
  const { storage, clock, writeData } = await createWriterWithData();
  const edited = withEventFields(
    firstCompany,
    firstCompany.events[0]?.id ?? '',
    { memo: 'Not acknowledged' },
  );
  storage.faults.setMode('hang');
  const lateWrite = writeData({ ...data, companies: [edited, secondCompany] });
  clock.advanceBy(STORAGE_TIMEOUT_MS);
  await expect(lateWrite).rejects.toThrow('timeoutMs');
  storage.faults.setMode('succeed');
  storage.faults.completeHungCalls();

  await writeData(data);

  expect(await readData(storage)).toEqual({ status: 'complete', data });
});
