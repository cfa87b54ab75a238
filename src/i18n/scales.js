export const scales = { en: {}, es: {} };
