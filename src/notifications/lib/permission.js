export const askForPermission = async () => {};
