export const cutting = { en: {}, es: {} };
