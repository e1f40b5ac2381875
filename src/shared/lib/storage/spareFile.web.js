// A browser clears all of a site's storage together, so a second copy would protect nothing.
export const readSpareFile = async () => null;
export const writeSpareFile = async () => {};
