export const prices = { en: {}, es: {} };
