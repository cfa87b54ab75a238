export const reviewScreens = {};
