export const stockScreens = {};
