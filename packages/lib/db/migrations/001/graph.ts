export const GRAPH = ``;
