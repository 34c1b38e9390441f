import type { Invitation } from '@monitor-fiscal/domain/accounts';

/** Prints `data` as JSON for a script, or the lines for a person. */
export function report({ json }: { json?: boolean }, data: unknown, lines: string[]): void {
  console.log(json ? JSON.stringify(data, null, 2) : lines.join('\n'));
}

/** Aligned columns under a heading row. */
export function tableLines(rows: string[][]): string[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, cell.length)));
  }
  return rows.map(row =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export const inviteLines = ({ email, inviteUrl, mailed }: Invitation): string[] => [
  mailed
    ? `The invite is in the outbox for ${email}. Its link works once:`
    : `No SMTP_URL is set, so pass this link on to ${email}. It works once:`,
  inviteUrl,
];
