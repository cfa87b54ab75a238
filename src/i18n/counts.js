export const counts = { en: {}, es: {} };
