import { sixDigitCode } from '@monitor-fiscal/domain';
import type { Payee } from '@monitor-fiscal/domain/payments';
import * as z from 'zod';
import { expectShape, SourceFailure } from '../failure';
import { cnpjField, nameField } from '../payments';
import type { ReadContext, Town } from '../source';
import { askFns, detailQuery, pageOfRows } from './api';

const MAX_PAGES = 50;

const payeesSchema = pageOfRows(z.looseObject({ esferaAdministrativa: z.string().nullable() }));
const fundSchema = z.object({
  cpfCnpj: cnpjField,
  razaoSocial: nameField,
  codigoMunicipioIBGE: z.string(),
});

/** The town's own health funds. The list also names the state, firms and people: those stop here. */
export async function findMunicipalFunds(town: Town, context: ReadContext): Promise<Payee[]> {
  const funds = new Map<string, Payee>();
  for (let page = 1; page <= MAX_PAGES; page++) {
    const query = { ...detailQuery(town, context.year), page: String(page) };
    const reply = await askFns(context, 'consulta-detalhada/entidades', query, payeesSchema);
    for (const row of reply.dados.filter(each => each.esferaAdministrativa === 'MUNICIPAL')) {
      const fund = expectShape(fundSchema, row, "The FNS's list of payees");
      if (fund.codigoMunicipioIBGE !== sixDigitCode(town.id)) {
        throw new SourceFailure('inconsistent', "The FNS listed another town's fund");
      }
      funds.set(fund.cpfCnpj, { cnpj: fund.cpfCnpj, name: fund.razaoSocial });
    }
    if (page >= reply.totalPaginas) {
      return [...funds.values()];
    }
  }
  throw new SourceFailure('inconsistent', `The FNS lists over ${MAX_PAGES} pages of payees`);
}
