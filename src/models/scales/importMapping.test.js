import { buildMappingBody, buildMappingFormValues } from './importMapping';

const JOB = {
  mapping: {
    columns: { at: 0, total: null, method: null },
    dateOrder: null,
    weightUnit: 'g',
    moneyUnit: 'units',
    decimalSeparator: null,
    defaultTerminalRef: null,
  },
  questions: { dateOrder: 'Day or month?', 'columns.total': 'Which column?' },
};

test('only the fields that the server asks about start empty', () => {
  expect(buildMappingFormValues(JOB)).toEqual({
    columns: { at: 0, total: null, method: -1 },
    dateOrder: null,
    weightUnit: 'g',
    moneyUnit: 'units',
    decimalSeparator: 'automatic',
    defaultTerminalRef: '',
  });
});

test('the body has every column and only the changed settings', () => {
  const initialValues = buildMappingFormValues(JOB);
  const values = {
    ...initialValues,
    columns: { at: 0, total: 4, method: -1 },
    dateOrder: 'dayFirst',
    weightUnit: 'automatic',
  };

  expect(buildMappingBody(values, initialValues)).toEqual({
    columns: { at: 0, total: 4, method: null },
    dateOrder: 'dayFirst',
    weightUnit: null,
  });
});
