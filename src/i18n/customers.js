export const customers = { en: {}, es: {} };
