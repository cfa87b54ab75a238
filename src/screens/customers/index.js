export const customerScreens = {};
