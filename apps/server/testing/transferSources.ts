import { sumCents } from '@monitor-fiscal/domain';
import { jsonReply } from '../src/demo/mirror';
import { townOf } from './installation';
import { recording } from './recordings';

export const GOIANIA = townOf('5208707', 'Goiânia', 'GO', '01612092000123');
export const MONTE_SIAO = townOf('3143401', 'Monte Sião', 'MG', '22646525000131');

export const FNS = 'consultafns.saude.gov.br/recursos/';
export const FNDE = 'www.fnde.gov.br/pls/simad/';
export const TREASURY = 'apiapex.tesouro.gov.br/aria/v1/transferencias_constitucionais/';

export const totalOf = rows => sumCents(rows, row => row.amountCents);

export function totalsBy(rows, keyOf) {
  const keys = [...new Set(rows.map(keyOf))];
  return Object.fromEntries(
    keys.map(key => [key, totalOf(rows.filter(row => keyOf(row) === key))]),
  );
}

/** Every stored row of one town and source, with the transaction that last wrote it. */
export const storedTransfers = (app, town, sourceId) =>
  app.db
    .selectFrom('transfers')
    .selectAll()
    .select('xmin')
    .where('municipalityId', '=', town.id)
    .where('sourceId', '=', sourceId)
    .orderBy('id')
    .execute();

export const counted = rows => rows.filter(row => row.scope === 'federal' && !row.withdrawn);

/** Passes a request on to the replay server, so that a test can change what comes back. */
export async function replayed(replay, prefix, { route, query }) {
  const reply = await fetch(`${replay.url}/${prefix}${route}?${query}`);
  return Buffer.from(await reply.arrayBuffer());
}

/** The FNS as it would answer if it held `rows`, with every total true, in pages of at most `cap`. */
export function fnsHolding(replay, rows, cap = 1000) {
  const sum = (some, field) => sumCents(some, row => Math.round(row[field] * 100)) / 100;
  const page = (all, extra = {}) => {
    const dados = all.slice(0, cap).map(row => ({ ...row, ...extra }));
    const totalPaginas = Math.ceil(all.length / cap);
    return jsonReply({ resultado: { dados, total: all.length, totalPaginas } });
  };
  return async request => {
    const [mes, action] = ['mes', 'acoes'].map(name => Number(request.query.get(name)));
    const asked = rows
      .filter(row => !mes || Number(row.mesPagamento) === mes)
      .filter(row => !action || row.id.programaFundo.id === action);
    if (request.route.endsWith('detalhe-pagamento')) {
      const fields = ['valorTotal', 'valorDescontoTotal', 'valorLiquido'];
      return page(
        asked,
        Object.fromEntries(fields.map(name => [`${name}Geral`, sum(asked, name)])),
      );
    }
    if (request.route.endsWith('detalhe-acao')) {
      const ids = new Set([0, ...asked.map(row => row.id.programaFundo.id)]);
      return page([...ids].map(id => ({ id })));
    }
    const reply = JSON.parse(String(await replayed(replay, FNS, request)));
    if (request.route.endsWith('repasse-bloco')) {
      const paid = rows.filter(row => row.id.indicadorFundoAFundo === 'S' && !row.motivoRejeicao);
      for (const block of reply.resultado) {
        block.vlLiquido = sum(
          paid.filter(row => row.codigoBloco === block.codigo),
          'valorLiquido',
        );
      }
    }
    return jsonReply(reply);
  };
}

/** A recorded CSV that has no quotes, as rows of cells without its header. */
export const recordedLines = (name, separator) =>
  recording(name)
    .toString('latin1')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map(line => line.split(separator));
