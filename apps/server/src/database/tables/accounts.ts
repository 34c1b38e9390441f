export type AccountsTables = object;
