export const offline = { en: {}, es: {} };
