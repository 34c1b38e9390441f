export type TransfersTables = object;
