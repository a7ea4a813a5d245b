export const RECORDINGS = ``;
