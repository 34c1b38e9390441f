import { asProperName, dayIn, foldText } from '@monitor-fiscal/domain';
import type { ReportedStatus } from '@monitor-fiscal/domain/works';
import * as z from 'zod';
import { reaisField } from '../fields';
import { clampPct, latestDay, optionalDay, optionalText, type WorkRecord } from '../projectRecords';
import type { Town } from '../source';
import { stableId } from '../stableId';

export const listItemSchema = z.object({
  propostaId: z.int(),
  uf: z.string(),
  municipio: z.string(),
  situacaoObra: optionalText,
  nomeEstabelecimento: optionalText,
  vlPercentualExecutado: z.number().nullish(),
  vlProposta: reaisField.nullish(),
});
export type ListItem = z.infer<typeof listItemSchema>;

const photoSchema = z.object({ dtAtualizacao: optionalText });

export const detailSchema = z.object({
  coSeqProposta: z.int(),
  coSituacaoObra: z.int(),
  dsSituacaoObra: optionalText,
  dtMudancaSituacao: optionalDay,
  vlPercentualExecutado: z.number().nullish(),
  vlProposta: reaisField.nullish(),
  dtOrdemServico: optionalDay,
  dtInicioObra: optionalDay,
  // Not `dtPrevistaConclusaoProjeto`, which is the end of the architect's design.
  dtProvavelConclusaoFinal: optionalDay,
  noEstabelecimentoProposta: optionalText,
  noEstabelecimentoCnes: optionalText,
  dsTipoObra: optionalText,
  dsPrograma: optionalText,
  noBairro: optionalText,
  dsEsferaAdministrativa: optionalText,
  noPadronizadoEntidade: optionalText,
  gruposFotografias: z.array(z.object({ fotos: z.array(photoSchema).nullish() })).nullish(),
});
type Detail = z.infer<typeof detailSchema>;

/** The list is by address, so it also holds the state's and the Union's works in town. */
export const belongsToOthers = (detail: Detail): boolean =>
  /estad|federal/.test(foldText(detail.dsEsferaAdministrativa ?? '')) ||
  /^(fes|fundo estadual)\b/.test(foldText(detail.noPadronizadoEntidade ?? ''));

const STATUS_OF_CODE: Record<number, ReportedStatus> = {
  0: 'not_started',
  2: 'in_progress',
  3: 'completed',
  4: 'completed',
  5: 'paralyzed',
  6: 'paralyzed',
  7: 'cancelled',
  8: 'cancelled',
};

/** This stage begins with the payment and not with building, so it settles no status. */
const STARTING = 1;

export function warningsAbout({ coSeqProposta, coSituacaoObra: code }: Detail): string[] {
  return code === STARTING || code in STATUS_OF_CODE
    ? []
    : [`Work ${coSeqProposta} has the unknown situation ${code}, so its status is a guess`];
}

function statusOf(code: number, label: string | null, begun: boolean): ReportedStatus {
  const byLabel = /paralis/i.test(label ?? '') ? 'paralyzed' : undefined;
  return STATUS_OF_CODE[code] ?? byLabel ?? (begun ? 'in_progress' : 'not_started');
}

function nameOf(item: ListItem, detail: Detail): string {
  const known =
    detail.noEstabelecimentoProposta ?? detail.noEstabelecimentoCnes ?? item.nomeEstabelecimento;
  const parts = known ? [known] : [detail.dsTipoObra, detail.dsPrograma, detail.noBairro];
  const name = parts.flatMap(part => (part ? asProperName(part) : [])).join(' – ');
  return name || `Proposta ${item.propostaId}`;
}

function photoDays(detail: Detail, town: Town) {
  return (detail.gruposFotografias ?? [])
    .flatMap(group => group.fotos ?? [])
    .flatMap(({ dtAtualizacao: taken }) => {
      const instant = new Date(taken ?? NaN);
      const plausible = instant.getFullYear() >= 2000 && instant.getFullYear() < 2200;
      return plausible ? dayIn(taken?.includes('T') ? town.timeZone : 'UTC', instant) : [];
    });
}

export function toWorkRecord(town: Town, item: ListItem, detail: Detail): WorkRecord {
  const pct = detail.vlPercentualExecutado ?? item.vlPercentualExecutado ?? null;
  const plannedStart = detail.dtOrdemServico ?? detail.dtInicioObra;
  const sourceStatus = detail.dsSituacaoObra ?? item.situacaoObra;
  const begun = (pct ?? 0) > 0 || plannedStart !== null;
  const reportedStatus = statusOf(detail.coSituacaoObra, sourceStatus, begun);
  const impliedPct = reportedStatus === 'completed' ? 100 : null;
  return {
    id: stableId('sismob', town.id, item.propostaId),
    name: nameOf(item, detail),
    pctComplete: pct === null ? impliedPct : clampPct(pct),
    plannedStart,
    plannedEnd: detail.dtProvavelConclusaoFinal,
    originalEnd: null,
    reportedStatus,
    sourceStatus,
    // The work's own `dtAtualizacao` is set by a batch job, even on abandoned works.
    sourceUpdatedOn: latestDay([detail.dtMudancaSituacao, ...photoDays(detail, town)]),
    valueCents: detail.vlProposta ?? item.vlProposta ?? null,
    sourceRef: String(item.propostaId),
  };
}
