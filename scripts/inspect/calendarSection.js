export const calendarSection = () => ({});
