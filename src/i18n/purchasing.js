export const purchasing = { en: {}, es: {} };
