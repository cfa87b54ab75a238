export const scanning = { en: {}, es: {} };
