import { execFileSync } from 'node:child_process';

/** A PDF's text as Poppler reads it, with a form feed after each page. */
export const pdfText = (pdf: Buffer) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
