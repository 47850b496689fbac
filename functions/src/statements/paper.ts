import { buffer } from 'node:stream/consumers';
import sumBy from 'lodash-es/sumBy';
import PDFDocument from 'pdfkit';
import { colors } from '../../../tailwind.config';
import { FONT_FILES, printable } from './fonts';

// In points, on A4.
const MARGIN = 42;
const FOOTER_TOP = 796;
const BODY_BOTTOM = FOOTER_TOP - 12;
export const WIDTH = 511;

const STYLES = {
  brand: { font: 'bold', size: 22, color: colors.green },
  title: { font: 'bold', size: 15, color: colors.title },
  figure: { font: 'bold', size: 12, color: colors.ink },
  strong: { font: 'bold', size: 9, color: colors.ink },
  body: { font: 'regular', size: 9, color: colors.ink },
  quiet: { font: 'regular', size: 9, color: colors.secondary },
} as const;

export interface Cell {
  text: string;
  style: keyof typeof STYLES;
  /** From the left margin. */
  x?: number;
  width?: number;
  align?: 'right';
}

/** A document that is written from the top down, a row of cells at a time. */
export function openPaper(title: string) {
  const doc = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 },
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: title, Author: 'Coppice' },
  });
  for (const [name, file] of Object.entries(FONT_FILES)) doc.registerFont(name, file);
  let y = MARGIN;

  function styled({ style }: Cell) {
    const { font, size } = STYLES[style];
    return doc.font(font, size);
  }

  const heightOf = (cells: Cell[]) =>
    Math.max(
      ...cells.map(cell =>
        styled(cell).heightOfString(printable(cell.text), { width: cell.width ?? WIDTH }),
      ),
    );

  function draw(cells: Cell[], top: number) {
    for (const cell of cells) {
      const { text, style, x = 0, width = WIDTH, align } = cell;
      styled(cell)
        .fillColor(STYLES[style].color)
        .text(printable(text), MARGIN + x, top, { width, align });
    }
  }

  return {
    hasRoomFor: (...rows: Cell[][]) => y + sumBy(rows, heightOf) <= BODY_BOTTOM,
    write(cells: Cell[], spaceAfter: number) {
      draw(cells, y);
      y += heightOf(cells) + spaceAfter;
    },
    rule(spaceAfter: number) {
      doc.rect(MARGIN, y, WIDTH, 0.5).fill(colors.line);
      y += spaceAfter;
    },
    skip(space: number) {
      y += space;
    },
    turnPage() {
      doc.addPage();
      y = MARGIN;
    },
    finish(footerOf: (page: number, pages: number) => Cell[]): Promise<Buffer> {
      const { count } = doc.bufferedPageRange();
      for (let page = 0; page < count; page += 1) {
        doc.switchToPage(page);
        draw(footerOf(page + 1, count), FOOTER_TOP);
      }
      doc.end();
      return buffer(doc);
    },
  };
}

export type Paper = ReturnType<typeof openPaper>;
