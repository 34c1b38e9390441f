export type ProjectsTables = object;
