export const employees = { en: {}, es: {} };
