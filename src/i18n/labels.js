export const labels = { en: {}, es: {} };
