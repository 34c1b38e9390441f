import { setImmediate } from 'node:timers/promises';
import { CONTENT_WIDTH, INK, PAGE, type Pen, type Sheet } from './sheet';

export interface Column {
  title: string;
  /** The one column without a width takes what is left. */
  width?: number;
  figures?: boolean;
}

const ROW_HEIGHT = 17;
const PADDING = 5;

/** Repeats its head on each page. `total` is the last row. */
export async function drawTable(
  sheet: Sheet,
  columns: Column[],
  rows: string[][],
  total: string[],
) {
  const spare = columns.reduce((left, { width = 0 }) => left - width, CONTENT_WIDTH);

  function drawRow(cells: string[], pen: Pen, ground?: string) {
    if (ground) {
      sheet.pdf.rect(PAGE.margin, sheet.y, CONTENT_WIDTH, ROW_HEIGHT).fill(ground);
    }
    let x = PAGE.margin;
    columns.forEach(({ width = spare, figures }, index) => {
      const cell = cells[index] ?? '';
      sheet.line(cell, x + PADDING, sheet.y + PADDING, width - 2 * PADDING, {
        size: 8.5,
        ...pen,
        ...(figures && { align: 'right' }),
        ...(figures && cell.startsWith('-') && { color: INK.negative }),
      });
      x += width;
    });
    sheet.y += ROW_HEIGHT;
    sheet.rule(sheet.y - 0.5);
  }

  const titles = columns.map(column => column.title);
  const drawHead = () => drawRow(titles, { bold: true, color: INK.muted }, INK.ground);
  drawHead();
  for (const row of rows) {
    if (sheet.makeRoom(2 * ROW_HEIGHT)) {
      drawHead();
      // A long statement must not hold up other people's requests.
      await setImmediate();
    }
    drawRow(row, {});
  }
  drawRow(total, { bold: true }, INK.tint);
}
