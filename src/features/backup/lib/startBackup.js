export const startBackup = () => () => {};
