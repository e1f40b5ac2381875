// Google gives a browser no lasting token without a server, so the web build has no Drive. The
// browser tests put an in-memory one on the page.
export const openDrive = () => globalThis.driveStandIn;

export const isDriveSetUp = () => Boolean(openDrive());
