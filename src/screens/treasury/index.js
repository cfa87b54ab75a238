export const treasuryScreens = {};
