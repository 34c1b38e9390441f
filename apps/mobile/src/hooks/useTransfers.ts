import type { DayRange, TransferFilter } from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { describeFailure } from '../api/failure';
import { shareFile, shareText } from '../device/share';
import * as reads from '../repositories/transfers';
import { showToast } from '../stores/toast';
import { useAttempt } from './useAttempt';
import { useReading } from './useReading';

// The page's main reading reports a failed refresh once, for all of them.
const quiet = true;

export const useTransfersSummary = (filter: TransferFilter) =>
  useReading(reads.transfersSummary(filter), { quiet });
export const useMoneyApart = (range: DayRange) => useReading(reads.moneyApart(range), { quiet });
export const useInstalmentFlags = () =>
  useReading(reads.instalmentFlags, { quiet }).data?.items ?? [];
export const useProgramChoices = (filter: TransferFilter) =>
  useReading(reads.programChoices(filter), { quiet });
export const useTransferDetail = (id: string) => useReading(reads.transferDetail(id));
export const useProgramYear = (programId: string, year: number) =>
  useReading(reads.programYear(programId, year));
export const useTransferNotice = (range: DayRange) => useReading(reads.transferNotice(range));

export function useTransfersExport(filter: TransferFilter, onShared: () => void) {
  const { busy, error, run } = useAttempt();
  const [format, setFormat] = useState<reads.ExportFormat>();
  const exportAs = (chosen: reads.ExportFormat) =>
    run(async () => {
      setFormat(chosen);
      await shareFile(await reads.downloadTransfers(chosen, filter));
      onShared();
    });
  return { preparing: busy ? format : undefined, error, exportAs };
}

export const passOnText = (text: string) =>
  shareText(text).catch((error: unknown) => showToast(describeFailure(error)));
