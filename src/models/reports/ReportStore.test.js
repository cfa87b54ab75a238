import { mockApi } from '../../../dev/testing/mockApi';
import { startSignedInStore } from '../../../dev/testing/startAppStore';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function startReportStore() {
  const { reports } = (await startSignedInStore()).appStore;
  reports.filter.setCustomRange(MARCH);
  reports.filter.setStoreId('store-1');
  reports.copyFilterToExports();
  return reports;
}

test.each([
  ['hours', 'Horas año', 'horas-ano-market-hall_2026-03-01_2026-03-31'],
  ['purchases', 'Purchases', 'purchases_2026-03-01_2026-03-31'],
  ['stockValue', 'Stock value', 'stock-value-market-hall_2026-03-31'],
])(
  'the file name of the export "%s" states what it covers',
  async (kind, title, expected) => {
    mockApi();
    const reports = await startReportStore();

    expect(reports.getExportFileName(kind, title)).toBe(expected);
  },
);

test('choosing a period returns to the current one, which has no next', async () => {
  mockApi();
  const { filter } = await startReportStore();
  filter.shiftPeriod(-1);
  expect(filter.hasNextPeriod()).toBe(true);

  filter.setPeriod('month');

  expect(filter.hasNextPeriod()).toBe(false);
});

test("a refused download keeps the server's message", async () => {
  const body = { code: 'date_range_too_long', message: 'Elige 731 días.' };
  const response = {
    status: 422,
    headers: { 'content-type': 'application/json' },
    data: new Uint8Array(Buffer.from(JSON.stringify(body))).buffer,
  };
  mockApi({ 'GET /exports/sales': () => Promise.reject({ response }) });
  const reports = await startReportStore();

  await expect(reports.downloadExport('sales')).rejects.toMatchObject({
    userMessage: 'Elige 731 días.',
  });
});
