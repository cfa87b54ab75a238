export const transfers = { en: {}, es: {} };
