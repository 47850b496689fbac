import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import sumBy from 'lodash-es/sumBy';
import PDFDocument from 'pdfkit';
import { colors } from '../../../tailwind.config';
import { FONTS, printable } from './fonts';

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

/** A cell's text, measured and ready to draw. */
interface Run {
  text: string;
  style: Cell['style'];
  x: number;
  height: number;
  options: PDFKit.Mixins.TextOptions;
}

interface Page {
  rows: { top: number; runs: Run[] }[];
  ruleTops: number[];
}

const ONE_LINE = { lineBreak: false };

/**
 * A document that is written from the top down, a row of cells at a time. Nothing is drawn until
 * `finish`, when the footers' page count is known. Each page can then be compressed as soon as it is
 * drawn, whereas PDFKit's `bufferPages` would hold hundreds of megabytes for a long statement.
 */
export function openPaper(title: string) {
  const doc = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 },
    // Nearly every amount is a new word, and the cache would keep the glyphs of them all.
    fontLayoutCache: false,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: title, Author: 'Coppice' },
  });
  // PDFKit takes a Fontkit font, though its published types leave that out.
  for (const [name, font] of Object.entries(FONTS))
    doc.registerFont(name, font as unknown as Buffer);
  let y = MARGIN;
  let page: Page = { rows: [], ruleTops: [] };
  const pages = [page];
  const measured = new WeakMap<Cell[], Run[]>();

  const styled = (style: Cell['style']) => doc.font(STYLES[style].font, STYLES[style].size);

  function runOf({ style, x = 0, width = WIDTH, align, ...cell }: Cell): Run {
    const text = printable(cell.text);
    const spare = width - styled(style).widthOfString(text);
    if (spare < 0)
      return {
        text,
        style,
        x,
        height: doc.heightOfString(text, { width }),
        options: { width, align },
      };
    // PDFKit's line wrapping is slow, so text that fits on one line is placed without it.
    const start = align === 'right' ? x + spare : x;
    return { text, style, x: start, height: doc.currentLineHeight(true), options: ONE_LINE };
  }

  function runsOf(cells: Cell[]) {
    const runs = measured.get(cells) ?? cells.filter(({ text }) => text).map(runOf);
    measured.set(cells, runs);
    return runs;
  }

  const heightOf = (cells: Cell[]) => Math.max(0, ...runsOf(cells).map(({ height }) => height));

  function draw({ rows, ruleTops }: Page) {
    for (const top of ruleTops) doc.rect(MARGIN, top, WIDTH, 0.5).fill(colors.line);
    for (const { top, runs } of rows) {
      for (const { text, style, x, options } of runs)
        styled(style)
          .fillColor(STYLES[style].color)
          .text(text, MARGIN + x, top, options);
    }
  }

  return {
    hasRoomFor: (...rows: Cell[][]) => y + sumBy(rows, heightOf) <= BODY_BOTTOM,
    write(cells: Cell[], spaceAfter: number) {
      page.rows.push({ top: y, runs: runsOf(cells) });
      y += heightOf(cells) + spaceAfter;
    },
    rule(spaceAfter: number) {
      page.ruleTops.push(y);
      y += spaceAfter;
    },
    skip(space: number) {
      y += space;
    },
    turnPage() {
      page = { rows: [], ruleTops: [] };
      pages.push(page);
      y = MARGIN;
    },
    async finish(footerOf: (page: number, pages: number) => Cell[]): Promise<Buffer> {
      const written = buffer(doc);
      for (const [n, each] of pages.entries()) {
        if (n > 0) doc.addPage();
        each.rows.push({ top: FOOTER_TOP, runs: runsOf(footerOf(n + 1, pages.length)) });
        draw(each);
        // Node frees the memory that compressed a page only on a later turn of its event loop.
        await setImmediate();
      }
      doc.end();
      return written;
    },
  };
}

export type Paper = ReturnType<typeof openPaper>;
