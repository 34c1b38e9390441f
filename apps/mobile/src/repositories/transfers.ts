import {
  type DayRange,
  exportTransfersCsv,
  exportTransfersPdf,
  getMoneyApart,
  getProgramYear,
  getTransfer,
  getTransferNotice,
  getTransfersSummary,
  listInstalmentFlags,
  listTransferPrograms,
  listTransfers,
  type TransferFilter,
} from '@monitor-fiscal/domain/transfers';
import { downloadFile } from '../api/client';
import { readOf } from '../api/reads';

export const transferList = (query: TransferFilter) => readOf(listTransfers, { query });
export const transfersSummary = (query: TransferFilter) => readOf(getTransfersSummary, { query });
export const transferDetail = (id: string) => readOf(getTransfer, { params: { id } });
export const moneyApart = (query: DayRange) => readOf(getMoneyApart, { query });
export const transferNotice = (query: DayRange) => readOf(getTransferNotice, { query });
export const instalmentFlags = readOf(listInstalmentFlags);

export const programChoices = ({ fund, scope }: TransferFilter) =>
  readOf(listTransferPrograms, { query: { fund, scope } });

export const programYear = (programId: string, year: number) =>
  readOf(getProgramYear, { params: { programId }, query: { year } });

const EXPORTS = { csv: exportTransfersCsv, pdf: exportTransfersPdf };
export type ExportFormat = keyof typeof EXPORTS;

export const downloadTransfers = (format: ExportFormat, query: TransferFilter) =>
  downloadFile(EXPORTS[format], { query });
