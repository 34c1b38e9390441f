import * as z from 'zod';
import type { SourceClient } from '../client';
import { SourceFailure } from '../failure';
import { optionalText, requiredText } from '../projectRecords';
import type { Roster } from './roster';

const LIST = 'https://dadosabertos.camara.leg.br/api/v2/deputados';
const MAX_PAGES = 30;

const pageSchema = z.object({
  dados: z.array(
    z.object({
      id: z.int(),
      nome: requiredText,
      siglaPartido: optionalText,
      siglaUf: optionalText,
    }),
  ),
  links: z.array(z.object({ rel: z.string() })),
});

async function readDeputies(client: SourceClient, query: string) {
  const deputies: z.infer<typeof pageSchema>['dados'] = [];
  for (let page = 1; page <= MAX_PAGES; page++) {
    const url = `${LIST}?${query}&ordem=ASC&ordenarPor=nome&pagina=${page}`;
    const { dados, links } = await client.json({ url, pauseMs: 1000 }, pageSchema);
    deputies.push(...dados);
    if (dados.length === 0 || !links.some(link => link.rel === 'next')) {
      return deputies.map(each => ({
        code: String(each.id),
        names: [each.nome],
        party: each.siglaPartido,
        state: each.siglaUf,
      }));
    }
  }
  throw new SourceFailure('inconsistent', `The Chamber's list runs past ${MAX_PAGES} pages`);
}

export const chamber: Roster = {
  house: 'chamber',
  sitting: client => readDeputies(client, 'itens=1000'),
  ofLegislature: (client, number) => readDeputies(client, `idLegislatura=${number}&itens=100`),
};
