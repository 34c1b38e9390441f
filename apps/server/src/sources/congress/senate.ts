import * as z from 'zod';
import { optionalText, requiredText } from '../projectRecords';
import type { Roster, RosterEntry } from './roster';

const LISTS = 'https://legis.senado.leg.br/dadosabertos/senador/lista';

/** The Senate sends a list of one as the bare item. */
const listOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess(value => (value === undefined ? [] : [value].flat()), z.array(item));

const senatorSchema = z
  .object({
    IdentificacaoParlamentar: z.object({
      CodigoParlamentar: requiredText,
      NomeParlamentar: requiredText,
      NomeCompletoParlamentar: optionalText,
      SiglaPartidoParlamentar: optionalText,
      UfParlamentar: optionalText,
    }),
    Mandatos: z.object({ Mandato: listOf(z.object({ UfParlamentar: optionalText })) }).optional(),
  })
  .transform(({ IdentificacaoParlamentar: person, Mandatos }): RosterEntry => ({
    code: person.CodigoParlamentar,
    names: [person.NomeParlamentar, person.NomeCompletoParlamentar ?? person.NomeParlamentar],
    party: person.SiglaPartidoParlamentar,
    state: person.UfParlamentar ?? Mandatos?.Mandato[0]?.UfParlamentar ?? null,
  }));

const listSchema = z
  .object({ Parlamentares: z.object({ Parlamentar: listOf(senatorSchema) }).optional() })
  .transform(list => list.Parlamentares?.Parlamentar ?? []);
const sittingSchema = z.object({ ListaParlamentarEmExercicio: listSchema });
const legislatureSchema = z.object({ ListaParlamentarLegislatura: listSchema });

export const senate: Roster = {
  house: 'senate',
  async sitting(client) {
    const reply = await client.json({ url: `${LISTS}/atual.json` }, sittingSchema);
    return reply.ListaParlamentarEmExercicio;
  },
  async ofLegislature(client, number) {
    const url = `${LISTS}/legislatura/${number}.json`;
    return (await client.json({ url }, legislatureSchema)).ListaParlamentarLegislatura;
  },
};
