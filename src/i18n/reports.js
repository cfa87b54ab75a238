export const reports = { en: {}, es: {} };
