export const timeEntries = { en: {}, es: {} };
