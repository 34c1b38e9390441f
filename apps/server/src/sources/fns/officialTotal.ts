import { type Cents, sixDigitCode, sumCents } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { reaisField } from '../fields';
import { nameField } from '../payments';
import type { ReadContext, Town } from '../source';
import { askFns } from './api';

const blocksSchema = z.array(
  z.object({
    codigo: z.int32(),
    vlLiquido: reaisField,
    repasses: z.array(z.object({ codigo: z.int32(), nome: nameField })),
  }),
);

interface OfficialTotal {
  netCents: Cents;
  /** A payment names its group without the id, and two blocks each have a group of the same name. */
  groupIdOf(blockId: number | null, groupName: string | null): number | null;
}

/** The year to date, from the ministry's consolidated report. */
export async function readOfficialTotal(town: Town, context: ReadContext): Promise<OfficialTotal> {
  const query = {
    ano: String(context.year),
    coMunicipioIbge: sixDigitCode(town.id),
    // Without this, a capital's total includes the money of its state.
    coTipoRepasse: 'M',
    sgUf: town.state,
    page: '1',
    count: '100',
  };
  const blocks = await askFns(context, 'consulta-consolidada/repasse-bloco', query, blocksSchema);
  return {
    netCents: sumCents(blocks, block => block.vlLiquido),
    groupIdOf: (blockId, groupName) =>
      blocks
        .find(block => block.codigo === blockId)
        ?.repasses.find(group => group.nome === groupName)?.codigo ?? null,
  };
}
