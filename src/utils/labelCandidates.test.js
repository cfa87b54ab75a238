import { MINCE } from '../../dev/testing/records';
import vectors from '../../test-vectors/barcodes.json';
import { createItemIndex } from './itemIndex';
import { listLabelCandidates } from './labelCandidates';

test.each([
  ['2100001027506', 1, vectors.layouts.grams],
  ['2811111068708', 1111, vectors.layouts.gramsWithVerifier],
  ['0212345002650', 12345, vectors.layouts.cents],
])(
  'the candidates of %s include its layout',
  (barcode, plu, expectedLayout) => {
    const candidates = listLabelCandidates(
      barcode,
      createItemIndex([{ ...MINCE, plu }]),
    );

    expect(candidates.map(candidate => candidate.layout)).toContainEqual(
      expectedLayout,
    );
  },
);

test('offers each plausible reading once', () => {
  const candidates = listLabelCandidates(
    '2100101007507',
    createItemIndex([MINCE]),
  );

  expect(candidates.map(({ line }) => [line.quantity, line.lineTotal])).toEqual(
    [
      ['0.750', '9.00'],
      ['0.625', '7.50'],
    ],
  );
});

test('offers nothing when no PLU fits', () => {
  expect(
    listLabelCandidates('2100999007504', createItemIndex([MINCE])),
  ).toEqual([]);
});
