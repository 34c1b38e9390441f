import { type Day, parseDay } from '@monitor-fiscal/domain';
import { isPrivatePerson, parseCnpj, type Payee } from '@monitor-fiscal/domain/payments';
import { type CheerioAPI, loadBuffer } from 'cheerio';
import { SourceFailure } from '../failure';
import { tidyText } from '../payments';
import { type Block, parseBlocks } from './blocks';

/** A payee on the list, with the query that its link repeats. */
interface ListedPayee extends Payee {
  year: string;
  townCode: string;
}

export type FndePage = { cutOff: Day } & (
  | { kind: 'nothing' }
  | { kind: 'list'; payees: ListedPayee[] }
  | { kind: 'payee'; payee: Payee; seat: string; blocks: Block[] }
);

const changed = (how: string) => new SourceFailure('changed', `The FNDE's page ${how}`);

/** The list names private persons, so no failure here quotes the page. */
function parseList($: CheerioAPI): ListedPayee[] {
  const rows = $('tr:has(a[onclick])').toArray();
  if (rows.length === 0) {
    throw changed('has a list with no payee in it');
  }
  return rows.flatMap(row => {
    const links = $(row).find('a[onclick]');
    const call = links.attr('onclick') ?? '';
    const values = [...call.matchAll(/'([^']*)'/g)].map(([, value = '']) => value.trim());
    const [year = '', , , townCode = '', , cnpj = ''] = values;
    if (links.length !== 2 || values.length !== 6) {
      throw changed('lists its payees in a form we do not know');
    }
    const payee = { cnpj, name: tidyText(links.last().text()), year, townCode };
    return isPrivatePerson(payee) ? [] : [payee];
  });
}

/** Each table, as rows of cell texts. The markup has no ids or classes to go by. */
const tablesOf = ($: CheerioAPI): string[][][] =>
  $('table')
    .toArray()
    .map(table =>
      $(table)
        .find('tr')
        .toArray()
        .map(row =>
          $(row)
            .children()
            .toArray()
            .map(cell => tidyText($(cell).text())),
        ),
    );

function parsePayee($: CheerioAPI, markup: string) {
  const tables = tablesOf($);
  const cells = tables.flat(2);
  const labelled = (label: string) =>
    cells.find(cell => cell.startsWith(label))?.slice(label.length) ?? '';
  const [, number = '', name = ''] = /^ ?(\S+) - (.+)$/.exec(labelled('Entidade..:')) ?? [];
  const cnpj = parseCnpj(number);
  if (cnpj === null) {
    throw changed('does not name its payee by CNPJ');
  }
  const blocks = parseBlocks(tables);
  // The markup is sloppy enough for a parser to lose a whole table without complaint.
  const printed = [/>\s*Data Pgto/g, />\s*Total:/g].map(mark => markup.match(mark)?.length);
  if (printed.some(count => count !== blocks.length)) {
    throw changed('has program tables that could not be read');
  }
  return { payee: { cnpj, name }, seat: labelled('Município.:').trim(), blocks };
}

export function parseFndePage(body: Buffer): FndePage {
  // It is served as ISO-8859-1, yet holds dashes that only windows-1252 has.
  const $ = loadBuffer(body, { encoding: { userEncoding: 'windows-1252' } });
  const text = tidyText($('body').text());
  const markup = body.toString('latin1');
  const isPayee = text.includes('Entidade..:');
  const isList = text.includes('LISTA DE ENTIDADES ENCONTRADAS');
  if (!isPayee && !isList && !text.includes('Não foram encontrados dados')) {
    throw changed(text ? 'is not a list, a payee or "nothing found"' : 'came empty');
  }
  if (!/<\/html>/i.test(markup)) {
    throw new SourceFailure('inconsistent', "The FNDE's page was cut short");
  }
  const cutOff = parseDay(/fechamento do dia: ?([\d/]{10})/.exec(text)?.[1] ?? '');
  if (cutOff === null) {
    throw changed('does not state its cut-off day');
  }
  if (isPayee) {
    return { cutOff, kind: 'payee', ...parsePayee($, markup) };
  }
  return isList ? { cutOff, kind: 'list', payees: parseList($) } : { cutOff, kind: 'nothing' };
}
