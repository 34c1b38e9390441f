import { CamelCasePlugin, PostgresQueryCompiler } from 'kysely';
import type { Row } from './connection';

// Columns are snake_case and fields are camelCase. Kysely's plug-in supplies the spelling, but is
// not installed: it copies every query's tree and respells every key of every row.
class Spelling extends CamelCasePlugin {
  columnOf = (field: string) => this.snakeCase(field);
  fieldOf = (column: string) => this.camelCase(column);
}

export const { columnOf, fieldOf } = new Spelling();

export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(columnOf(identifier));
  }
}

export function withFieldNames(rows: Row[]): Row[] {
  const names = Object.keys(rows[0] ?? {}).map(column => ({ column, field: fieldOf(column) }));
  if (names.every(({ column, field }) => column === field)) {
    return rows;
  }
  return rows.map(row => {
    const renamed: Row = {};
    for (const { column, field } of names) {
      renamed[field] = row[column];
    }
    return renamed;
  });
}
