import { foldText, formatBrl, type Municipality } from '@monitor-fiscal/domain';
import {
  FUND_NAMES,
  type ProgramRef,
  programName,
  SCOPE_NAMES,
  type TransferFilter,
} from '@monitor-fiscal/domain/transfers';

export function filterTitle({ fund, scope = 'federal' }: TransferFilter): string {
  const funds = fund ? FUND_NAMES[fund].pt : 'Saúde e educação';
  return scope === 'federal' ? `${SCOPE_NAMES.federal.pt}: ${funds}` : SCOPE_NAMES[scope].pt;
}

/** What narrows a statement beyond its fund and days, so that nobody takes it for the whole. */
export function narrowingText(filter: TransferFilter, listed: ProgramRef[]): string | null {
  const { program, minCents, maxCents, q } = filter;
  const names = listed.map(each => programName(each, 'pt')).join(', ');
  const limits = [
    program?.length && `programas escolhidos${names && ` (${names})`}`,
    minCents !== undefined && `valores a partir de ${formatBrl(minCents)}`,
    maxCents !== undefined && `valores até ${formatBrl(maxCents)}`,
    q && `busca por “${q}”`,
  ].filter(Boolean);
  return limits.length > 0 ? `Extrato filtrado: ${limits.join('; ')}.` : null;
}

export function exportFileName(town: Municipality, filter: TransferFilter, ending: string): string {
  const words = [filterTitle(filter), town.name, filter.from, filter.to].filter(Boolean).join(' ');
  return `${foldText(words).replace(/[^a-z0-9]+/g, '-')}.${ending}`;
}
