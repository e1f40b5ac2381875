export function reportError() {}
