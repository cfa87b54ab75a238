export const timeEntryScreens = {};
