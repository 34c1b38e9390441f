import { CsvError, parse } from 'csv-parse/sync';
import * as z from 'zod';
import type { SourceClient } from '../client';
import { SourceFailure } from '../failure';

const CKAN = 'https://www.tesourotransparente.gov.br/ckan/';
const CAUC_FILE_URL =
  `${CKAN}dataset/72b5f371-0c35-4613-8076-c99c821a6410/resource/07af297a-5e59-494a-a88a-55ddfd2f4b01` +
  '/download/relatorio-situacao-de-varios-entes---municipios---uf-todas---abrangencia-1.csv';

const catalogueSchema = z.object({
  result: z.object({ resources: z.array(z.object({ url: z.string() })) }),
});

const changed = (how: string) => new SourceFailure('changed', `The CAUC file ${how}`);

function parseLines(body: Buffer): string[][] {
  try {
    // It is not rectangular: a preamble comes before the header, and a legend after the towns.
    return parse(body.toString('latin1'), { delimiter: ';', relax_column_count: true });
  } catch (error) {
    throw error instanceof CsvError ? changed('is cut or is not CSV') : error;
  }
}

async function readFile(client: SourceClient, url: string): Promise<Map<string, string>> {
  const lines = parseLines((await client.bytes({ url })).body);
  const header = lines.find(cells => cells.includes('Código IBGE')) ?? [];
  const [ibgeAt, siafiAt] = [header.indexOf('Código IBGE'), header.indexOf('Código SIAFI')];
  const codes = new Map<string, string>();
  for (const cells of lines.filter(each => each.length === header.length)) {
    const [ibge = '', siafi = ''] = [cells[ibgeAt], cells[siafiAt]];
    if (/^\d{7}$/.test(ibge) && /^\d{1,4}$/.test(siafi)) {
      codes.set(ibge, siafi);
    }
  }
  if (codes.size === 0) {
    throw changed('has no towns under "Código IBGE" and "Código SIAFI"');
  }
  return codes;
}

/** Every town's SIAFI code by its IBGE code. Only the Treasury's CAUC checklist publishes both. */
export async function readSiafiCodes(client: SourceClient): Promise<Map<string, string>> {
  try {
    return await readFile(client, CAUC_FILE_URL);
  } catch (failure) {
    if (!(failure instanceof SourceFailure)) {
      throw failure;
    }
    // The file's address holds an id that changes now and then. The catalogue has the current one.
    const catalogue = await client
      .json({ url: `${CKAN}api/3/action/package_show?id=cauc` }, catalogueSchema)
      .catch(() => undefined);
    const moved = catalogue?.result.resources.find(
      ({ url }) => url.startsWith(CKAN) && /municipios[^/]*\.csv$/.test(url),
    );
    if (!moved || moved.url === CAUC_FILE_URL) {
      throw failure;
    }
    return readFile(client, moved.url);
  }
}
