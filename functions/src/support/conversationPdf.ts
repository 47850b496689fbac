import { formatSize } from '../../../domain/support/attachments';
import { hasWords, senderOf, type SupportMessage } from '../../../domain/support/messages';
import type { Instant } from '../../../domain/time/clock';
import { formatMoment } from '../../../domain/time/format';
import { printable } from '../statements/fonts';
import { type Cell, openPaper, type Paper } from '../statements/paper';

interface Conversation {
  customerName: string;
  /** "Messages 1 to 12" */
  span: string;
  messages: SupportMessage[];
  madeAt: Instant;
}

/** A cell can't run on to the next page, so a long paragraph is cut, at a space where there is one. */
const piecesOf = (paragraph: string): string[] =>
  printable(paragraph).match(/.{1,1500}(?:\s|$)|.{1500}/gu) ?? [];

const attachmentsOf = ({ about, photoKey, document }: SupportMessage) =>
  [
    about && `About: ${about.title}, ${about.subtitle}`,
    photoKey && 'Attached: a photo',
    document && `Attached: ${document.name} (${formatSize(document.sizeBytes)})`,
  ].filter(line => typeof line === 'string');

function writeMessage(paper: Paper, message: SupportMessage, customerName: string) {
  const sender = message.fromAgent ? senderOf(message) : customerName;
  const heading: Cell[] = [
    { text: sender, style: 'strong', width: 380 },
    { text: formatMoment(message.sentAt), style: 'quiet', align: 'right' },
  ];
  const paragraphs = message.body.split('\n').filter(hasWords).flatMap(piecesOf);
  const cells: Cell[] = [
    ...attachmentsOf(message).map((text): Cell => ({ text, style: 'quiet' })),
    ...paragraphs.map((text): Cell => ({ text, style: 'body' })),
  ];

  paper.rule(8);
  if (!paper.hasRoomFor(heading, cells.slice(0, 1))) paper.turnPage();
  paper.write(heading, 0);
  for (const cell of cells) {
    if (!paper.hasRoomFor([cell])) paper.turnPage();
    paper.write([cell], cell === cells.at(-1) ? 8 : 3);
  }
}

export function conversationPdf({ customerName, span, messages, madeAt }: Conversation) {
  const title = `Messages between ${customerName} and Coppice`;
  const paper = openPaper(title);
  const note = `${span}, as they stood on ${formatMoment(madeAt)}. Times are UK time. Attached files are named, but not included.`;
  paper.write([{ text: 'Coppice', style: 'brand' }], 16);
  paper.write([{ text: title, style: 'title' }], 4);
  paper.write([{ text: note, style: 'quiet' }], 16);
  for (const message of messages) writeMessage(paper, message, customerName);
  return paper.finish((page, pages) => [
    { text: `Coppice · ${span}`, style: 'quiet' },
    { text: `Page ${page} of ${pages}`, style: 'quiet', align: 'right' },
  ]);
}
