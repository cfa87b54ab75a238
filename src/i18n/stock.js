export const stock = { en: {}, es: {} };
