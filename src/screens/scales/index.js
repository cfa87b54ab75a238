export const scaleScreens = {};
