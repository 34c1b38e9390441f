import { type Cents, type Day, foldText } from '@monitor-fiscal/domain';
import type { SourceClient } from '../client';
import { latestDay } from '../projectRecords';
import {
  readAgreements,
  readMeasurements,
  readProjectLinks,
  readProjectReports,
  readProposals,
  readSummaries,
} from './tables';

/** A signed contract for building work, run through Caixa. */
export interface Contract {
  townId: string;
  number: string;
  object: string | null;
  situation: string | null;
  startsOn: Day | null;
  endsOn: Day | null;
  originallyEndsOn: Day | null;
  valueCents: Cents | null;
  pct: number | null;
  measured: boolean;
  updatedOn: Day | null;
  /** Its ids in ObrasGov. */
  projectIds: string[];
}

const is = (expected: string) => (cell: string) => foldText(cell) === expected;

function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    groups.set(keyOf(row), group);
    group.push(row);
  }
  return { has: (key: string) => groups.has(key), of: (key: string) => groups.get(key) ?? [] };
}

/** Percentages of separate parts cannot be averaged, so several that differ are unknown. */
function agreedPct(values: (number | null)[]): number | null {
  const [first = null, ...rest] = values;
  return rest.every(value => value === first) ? first : null;
}

async function readSignedContracts(client: SourceClient, townIds: Set<string>) {
  const municipal = await readProposals(client, {
    COD_MUNIC_IBGE: id => townIds.has(id),
    // State bodies and charities based in town carry the same code.
    NATUREZA_JURIDICA: is('administracao publica municipal'),
  });
  const proposals = new Map(
    municipal
      .filter(
        each => is('contrato de repasse')(each.MODALIDADE) || is('sim')(each.ENVIADA_MANDATARIA),
      )
      .map(each => [each.ID_PROPOSTA, each]),
  );
  const agreements = await readAgreements(client, {
    ID_PROPOSTA: id => proposals.has(id),
    IND_ASSINADO: is('sim'),
  });
  const signed = agreements.flatMap(agreement => {
    const proposal = proposals.get(agreement.ID_PROPOSTA);
    return proposal ? { ...proposal, ...agreement } : [];
  });
  return new Map(signed.map(each => [each.NR_CONVENIO, each]));
}

/** Joins the national tables, keeping only these towns' rows of each. */
export async function readContracts(
  client: SourceClient,
  townIds: Set<string>,
): Promise<Contract[]> {
  const signed = await readSignedContracts(client, townIds);
  const proposalIds = new Set([...signed.values()].map(each => each.ID_PROPOSTA));
  const ours = { ID_PROPOSTA: (id: string) => proposalIds.has(id) };
  const summaries = groupBy(await readSummaries(client, ours), row => row.ID_PROPOSTA);
  const measurements = groupBy(await readMeasurements(client, ours), row => row.ID_PROPOSTA);
  const linkRows = await readProjectLinks(client, { nr_instrumento: number => signed.has(number) });
  const links = groupBy(linkRows, row => row.nr_instrumento);
  const linked = new Set(linkRows.map(row => row.id_projeto_investimento));
  const reports = await readProjectReports(client, {
    id_projeto_investimento: id => linked.has(id),
  });
  const latestReport = new Map(
    reports
      .sort((a, b) => (a.data_situacao ?? '').localeCompare(b.data_situacao ?? ''))
      .map(row => [row.id_projeto_investimento, row]),
  );

  return [...signed.values()].flatMap(row => {
    const { ID_PROPOSTA: proposalId, NR_CONVENIO: number } = row;
    // These contracts also buy tractors.
    const isWork =
      /obras/i.test(row.ITEM_INVESTIMENTO) ||
      summaries.has(proposalId) ||
      measurements.has(proposalId) ||
      links.has(number);
    if (!isWork) {
      return [];
    }
    const projectIds = [
      ...new Set(links.of(number).flatMap(each => each.id_projeto_investimento ?? [])),
    ];
    const projects = projectIds.map(id => latestReport.get(id));
    const summaryPcts = summaries
      .of(proposalId)
      .map(each => each.PERCENTUAL_EXECUCAO_RESUMO_FISICO_FINANCEIRO);
    return {
      townId: row.COD_MUNIC_IBGE,
      number,
      object: row.OBJETO_PROPOSTA,
      situation: row.SIT_CONVENIO,
      startsOn: row.DIA_INIC_VIGENC_CONV,
      endsOn: row.DIA_FIM_VIGENC_CONV,
      originallyEndsOn: row.DIA_FIM_VIGENC_ORIGINAL_CONV,
      valueCents: row.VL_GLOBAL_CONV,
      pct:
        agreedPct(summaryPcts) ??
        agreedPct(projects.map(each => each?.percentual_execucao ?? null)),
      measured: measurements.has(proposalId),
      updatedOn: latestDay([
        ...measurements
          .of(proposalId)
          .map(each => each.DATA_FIM_MEDICAO_OBJETO_ACOMPANHAMENTO_OBRA),
        ...projects.map(each => each?.data_situacao),
      ]),
      projectIds,
    };
  });
}
