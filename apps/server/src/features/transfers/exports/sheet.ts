import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const INK = {
  text: '#111827',
  muted: '#626a79',
  rule: '#e5e7eb',
  ground: '#f3f4f6',
  brand: '#4f53ef',
  tint: '#eef0ff',
  before: '#b6bcc8',
  negative: '#ce1212',
  attention: '#925e06',
  white: '#ffffff',
};

export const PAGE = { width: 595.28, height: 841.89, margin: 44, foot: 790 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export interface Pen {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

/** The built-in fonts hold Windows-1252 alone, and garble the whole line for anything else. */
const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[^\S\u00a0]+/g, ' ')
    .replace(/[^\x20-\x7e\xa0-\xff–—‘’“”•…€]/gu, '?');

/** An A4 document, written from top to bottom. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  y = PAGE.margin;

  constructor(title: string) {
    const info = { Title: title, Creator: 'Monitor Fiscal' };
    this.pdf = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, lang: 'pt-BR', info });
  }

  private take({ size = 9, bold, color = INK.text }: Pen) {
    return this.pdf
      .font(bold ? 'Helvetica-Bold' : 'Helvetica')
      .fontSize(size)
      .fillColor(color);
  }

  /** One line in a box, ending in an ellipsis if it is too long. */
  line(text: string, x: number, y: number, width: number, pen: Pen = {}): void {
    const options = { width, height: (pen.size ?? 9) * 1.4, ellipsis: true, align: pen.align };
    this.take(pen).text(printable(text), x, y, options);
  }

  paragraph(text: string, pen: Pen = {}): void {
    const options = { width: CONTENT_WIDTH, lineGap: 2 };
    const height = this.take(pen).heightOfString(printable(text), options);
    this.makeRoom(height);
    this.take(pen).text(printable(text), PAGE.margin, this.y, options);
    this.y += height + 4;
  }

  /** Keeps a heading with the `following` points of its section. */
  heading(text: string, following: number): void {
    this.y += 18;
    this.makeRoom(20 + following);
    this.line(text, PAGE.margin, this.y, CONTENT_WIDTH, { size: 12, bold: true });
    this.y += 20;
  }

  rule(y: number, x = PAGE.margin, color = INK.rule): void {
    this.pdf.rect(x, y, PAGE.margin + CONTENT_WIDTH - x, 0.5).fill(color);
  }

  /** Turns the page if that height does not fit, and says whether it did. */
  makeRoom(height: number): boolean {
    const isFull = this.y + height > PAGE.foot;
    if (isFull) {
      this.pdf.addPage();
      this.y = PAGE.margin;
    }
    return isFull;
  }

  finish(footer: string): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    const [y, pen] = [PAGE.foot + 16, { size: 8, color: INK.muted }];
    for (let page = 0; page < count; page += 1) {
      this.pdf.switchToPage(page);
      this.line(footer, PAGE.margin, y, CONTENT_WIDTH - 80, pen);
      const number = `Página ${page + 1} de ${count}`;
      this.line(number, PAGE.margin, y, CONTENT_WIDTH, { ...pen, align: 'right' });
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}
