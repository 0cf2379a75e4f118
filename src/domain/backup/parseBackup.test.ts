import {
  buildAppData,
  buildCompanyData,
  createInstant,
  TODAY,
} from '../../../test/builders';
import { buildSimulationRun } from '../../../test/buildSimulationRun';
import type { CompanyData } from '../company/companyData';
import type { TaxEvent } from '../events/taxEvent';
import { DEFAULT_SETTINGS } from '../settings';
import { serializeBackup, type BackupRecords } from './backup';
import { assertBackupSize, parseBackup } from './parseBackup';

const BONUS = {
  id: 'bonus-1',
  type: 'bonus',
  date: '2026-12-10',
  personName: '',
  isPaid: true,
} as const;

const companyData = buildCompanyData({ procedures: [BONUS] });
const { company, events, fiscalYears } = companyData;

function buildBackupJson(records: Partial<BackupRecords> = {}): string {
  const data = buildAppData({ companies: [companyData], ...records });
  return serializeBackup(data, createInstant(TODAY));
}

function serializeCompany(fields: Partial<CompanyData>): string {
  return buildBackupJson({ companies: [{ ...companyData, ...fields }] });
}

function serializeFirstEvent(fields: Partial<TaxEvent>): string {
  return serializeCompany({
    events: events.slice(0, 1).map(event => ({ ...event, ...fields })),
  });
}

const TEXT = buildBackupJson();

describe('the same data is read from', () => {
  const indented = JSON.stringify(JSON.parse(TEXT), null, 2);
  const reordered = Object.entries(JSON.parse(TEXT)).reverse();

  test.each([
    ['a file with a BOM', `\uFEFF${TEXT}`],
    ['indented JSON with CRLF', indented.replace(/\n/g, '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(reordered))],
    ['local offsets', TEXT.replace(/T00:41:00\.000Z/g, 'T09:41:00+09:00')],
  ])('%s', (_, text) => {
    expect(parseBackup(text)).toEqual(JSON.parse(TEXT));
  });
});

test('device data that was added to a file is dropped', () => {
  const { device } = buildAppData({ isPro: true });
  const text = JSON.stringify({ ...JSON.parse(TEXT), device });

  expect(parseBackup(text)).not.toHaveProperty('device');
});

test('a run of a deleted company is accepted', () => {
  const simulationRuns = [buildSimulationRun({ companyId: 'deleted' })];

  expect(
    parseBackup(buildBackupJson({ simulationRuns })).simulationRuns,
  ).toEqual(simulationRuns);
});

test.each([
  ['empty', ' \r\n'],
  ['truncated', TEXT.slice(0, 5)],
  ['truncated', TEXT.slice(0, -1)],
  ['truncated', `// note\n${TEXT}`],
  ['otherFormat', 'title,due\r\n'],
  ['otherFormat', 'null'],
  ['otherFormat', '[]'],
  ['otherFormat', '{"format":"other-app","formatVersion":9}'],
  ['newerFormat', '{"format":"kijitsu-backup","formatVersion":2}'],
  ['invalidRecords', '{"format":"kijitsu-backup"}'],
])('problem=%s is reported for text %#', (problem, text) => {
  expect(() => parseBackup(text)).toThrow(`problem=${problem}`);
});

const sixCompanies = ['a', 'b', 'c', 'd', 'e', 'f'].map(id =>
  buildCompanyData({ id }),
);
const run = buildSimulationRun();

test.each([
  ['no company', buildBackupJson({ companies: [] })],
  ['six companies', buildBackupJson({ companies: sixCompanies })],
  [
    'a repeated company',
    buildBackupJson({ companies: [companyData, companyData] }),
  ],
  [
    'a procedure in two companies',
    buildBackupJson({
      companies: [
        companyData,
        buildCompanyData({ id: 'b', procedures: [BONUS] }),
      ],
    }),
  ],
  [
    'a colon in an id',
    buildBackupJson({ companies: [buildCompanyData({ id: 'a:b' })] }),
  ],
  ['no fiscal year', serializeCompany({ fiscalYears: [], events: [] })],
  [
    'a repeated year',
    serializeCompany({ fiscalYears: [...fiscalYears, ...fiscalYears] }),
  ],
  [
    "another company's year",
    serializeCompany({
      fiscalYears: fiscalYears.map(year => ({ ...year, companyId: 'b' })),
    }),
  ],
  [
    'an event that is also removed',
    serializeCompany({ removedEvents: events }),
  ],
  ['a missing procedure', serializeCompany({ procedures: [] })],
  [
    'a setup date in year 1',
    serializeCompany({
      company: { ...company, createdAt: '0001-01-01T00:00:00.000Z' },
    }),
  ],
  [
    'a procedure in year 9999',
    serializeCompany({ procedures: [{ ...BONUS, date: '9999-12-31' }] }),
  ],
  ["another company's event", serializeFirstEvent({ companyId: 'b' })],
  ["another company's event id", serializeFirstEvent({ id: 'b:rule:2026' })],
  ['a missing year', serializeFirstEvent({ fiscalYearId: 'missing' })],
  ['a done event without a date', serializeFirstEvent({ status: 'done' })],
  [
    'an impossible instant',
    serializeFirstEvent({ doneAt: '2026-02-30T00:00Z' }),
  ],
  ['an impossible period', serializeFirstEvent({ period: '2026-02-30' })],
  ['a memo over the limit', serializeFirstEvent({ memo: 'あ'.repeat(501) })],
  ['a repeated step', serializeFirstEvent({ completedSteps: [0, 0] })],
  ['a repeated offset', serializeFirstEvent({ reminderOffsets: [7, 7] })],
  [
    'a repeated default offset',
    buildBackupJson({
      settings: { ...DEFAULT_SETTINGS, reminderOffsets: [7, 7] },
    }),
  ],
  ['a repeated run', buildBackupJson({ simulationRuns: [run, run] })],
])('a file with %s is refused', (_, text) => {
  expect(() => parseBackup(text)).toThrow('problem=invalidRecords');
});

test('the size limit is 50 MB, inclusive', () => {
  expect(() => assertBackupSize(50_000_000)).not.toThrow();
  expect(() => assertBackupSize(50_000_001)).toThrow('problem=tooLarge');
});
