export type Analyzer = object;
