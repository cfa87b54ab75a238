const DEFAULT_LAYOUT = {
  prefix: '21',
  pluDigits: 5,
  hasVerifier: false,
  valueType: 'weight',
  decimals: 3,
};

/** The form offers a value's type and decimals as one choice, so that every pair is valid. */
export const VALUE_FORMATS = [
  ...[3, 2, 1, 0].map(decimals => ({ valueType: 'weight', decimals })),
  ...[2, 1, 0].map(decimals => ({ valueType: 'price', decimals })),
];

export function buildLayoutFormValues({
  layout = DEFAULT_LAYOUT,
  sampleCode = '',
}) {
  return {
    prefix: sampleCode.slice(0, 2) || layout.prefix,
    pluDigits: layout.pluDigits,
    hasVerifier: layout.hasVerifier,
    valueFormatIndex: VALUE_FORMATS.findIndex(
      ({ valueType, decimals }) =>
        valueType === layout.valueType && decimals === layout.decimals,
    ),
    sampleCode,
  };
}

export function buildLayout({
  prefix,
  pluDigits,
  hasVerifier,
  valueFormatIndex,
}) {
  return { prefix, pluDigits, hasVerifier, ...VALUE_FORMATS[valueFormatIndex] };
}
