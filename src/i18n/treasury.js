export const treasury = { en: {}, es: {} };
