// A phone has the user's own family. Only the browser build offers a sample.
export const loadSampleFamily = null;
