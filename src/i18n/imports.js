export const imports = { en: {}, es: {} };
