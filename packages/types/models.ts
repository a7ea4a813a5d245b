export type Models = object;
