export const leave = { en: {}, es: {} };
