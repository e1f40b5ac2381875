export const startReminders = () => () => {};
