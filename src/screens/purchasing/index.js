export const purchasingScreens = {};
