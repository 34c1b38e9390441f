import { BRASILIA_TIME_ZONE, dayIn, makeMonth, monthOf, yearOf } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { SourceFailure } from '../failure';
import type { AmendmentRecord } from '../projectRecords';
import type { ByTown, NationalSource, Reading, TownRequest } from '../source';
import { readDocuments } from './documents';

const FOLDER =
  'https://dadosabertos-download.cgu.gov.br/PortalDaTransparencia/saida/emendas-parlamentares-documentos';

type Readings = ByTown<Reading<AmendmentRecord>>;
const UNCHANGED = { records: 'unchanged' } as const;

/** Which edition of a year's file a town last read. */
const editionSchema = z.object({ etag: z.string().nullable(), modified: z.string().nullable() });
type Edition = z.infer<typeof editionSchema>;

const editionOf = (request: TownRequest) => editionSchema.safeParse(request.last?.memo).data;

function hasRead(request: TownRequest, { etag, modified }: Edition): boolean {
  const held = editionOf(request);
  return etag ? etag === held?.etag : modified !== null && modified === held?.modified;
}

/** Lets the host answer "not modified", but only if every town holds the same edition. */
function conditionFor(requests: TownRequest[]): Record<string, string> | undefined {
  const [held] = requests.map(editionOf);
  if (!held || !requests.every(request => hasRead(request, held))) {
    return undefined;
  }
  return held.etag ? { 'if-none-match': held.etag } : { 'if-modified-since': held.modified ?? '' };
}

function publishedOn({ modified }: Edition) {
  const instant = new Date(modified ?? NaN);
  return instant.getFullYear() >= 2000 ? dayIn(BRASILIA_TIME_ZONE, instant) : undefined;
}

function warningsAbout(records: AmendmentRecord[], uncodedRows: number, isClosedYear: boolean) {
  const warnings = [];
  // Older files may name the paying bank in place of the town, which hides its payments.
  const isUnpaid =
    records.some(record => record.committedCents > 0) &&
    records.every(record => record.payments.length === 0);
  if (isClosedYear && isUnpaid) {
    warnings.push('The year has commitments and no payment, so what was paid may be too low');
  }
  if (uncodedRows > 0) {
    warnings.push(`${uncodedRows} row(s) name no amendment, and were left out`);
  }
  return warnings;
}

/** Each record is one year's part of an amendment: the documents issued in that year. */
export const amendmentsSource: NationalSource<AmendmentRecord> = {
  id: 'amendments',
  yearly: true,
  read(requests, { client, year, today }) {
    const condition = conditionFor(requests);
    const mayNotExistYet = monthOf(today) === makeMonth(year, 1) && !requests.some(editionOf);
    const request = {
      url: `${FOLDER}/${year}_EmendasParlamentaresPorDocumento.zip`,
      headers: condition,
      accept: [...(condition ? [304] : []), ...(mayNotExistYet ? [404] : [])],
    };

    return client.download(request, async ({ status, headers, path }): Promise<Readings> => {
      if (status === 404) {
        return { get: () => ({ records: [] }) };
      }
      const edition = { etag: headers.get('etag'), modified: headers.get('last-modified') };
      const behind = status === 304 ? [] : requests.filter(each => !hasRead(each, edition));
      if (behind.length === 0) {
        return { get: () => UNCHANGED };
      }
      const townIds = new Set(behind.map(({ town }) => town.id));
      const file = await readDocuments(path, year, [...townIds]);
      if (file.rowCount === 0 && year < yearOf(today)) {
        throw new SourceFailure('inconsistent', 'The national file has no rows');
      }
      function readingOf(townId: string): Reading<AmendmentRecord> {
        const records = file.recordsOf(townId);
        return {
          records,
          dataUpTo: publishedOn(edition),
          memo: edition,
          warnings: warningsAbout(records, file.uncodedRowsOf(townId), year < yearOf(today)),
        };
      }
      return { get: townId => (townIds.has(townId) ? readingOf(townId) : UNCHANGED) };
    });
  },
};
