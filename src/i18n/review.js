export const review = { en: {}, es: {} };
