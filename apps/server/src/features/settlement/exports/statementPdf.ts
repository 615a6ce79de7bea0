import { formatDate, formatMonth } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import { payoutSteps } from '@facility/domain/settlement/payout';
import { ENGLISH } from '@facility/domain/words/index';
import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import PdfDocument from 'pdfkit';
import type { StatementView } from '../schemas';
import type { Pages, StatementContents } from './contents';
import { inTurn } from './inTurn';
import { drawFooters, drawRow, INK, makeRoom, MARGIN } from './pdfPage';
import type { Block, Run } from './pdfPage';
import { MISSING, Typesetter } from './pdfText';
import { CLASS_COLUMNS, PAYMENT_COLUMNS } from './tables';
import type { Column } from './tables';

const MISSING_NOTE = `${MISSING} marks a character that this PDF cannot print. The app and the Excel workbook have the whole text.`;

const note = (text: string): Run => ({ text, size: 8.5, ink: 'muted' });

const amountBlock = (amount: number, currency: Currency, size: number): Block => ({
  runs: [{ text: formatMoney(amount, currency), size, ink: amount < 0 ? 'danger' : 'text' }],
  share: 1,
  right: true,
});

/** Starts a new page unless `rows` short rows fit under it. */
function drawHeading(setter: Typesetter, title: string, rows = 2): void {
  if (!makeRoom(setter.pdf, 50 + 30 * rows)) setter.pdf.y += 18;
  drawRow(setter, [{ runs: [{ text: title, size: 11, ink: 'accent' }], share: 1 }], {
    padding: 4,
    rule: 'accent',
  });
}

function drawMasthead(setter: Typesetter, facilityName: string, statement: StatementView): void {
  const { instructorName, month, currency, payable, heldClasses, netSales, lock } = statement;
  setter.pdf.rect(0, 0, setter.pdf.page.width, 8).fill(INK.accent);
  const who: Run[] = [
    { text: facilityName, size: 11, ink: 'muted' },
    { text: instructorName, size: 22 },
    { text: `Pay statement for ${formatMonth(month)}`, size: 11 },
  ];
  const pay: Run[] = [
    { text: 'Payable', size: 11, ink: 'muted' },
    { text: formatMoney(payable, currency), size: 22, ink: 'accent' },
  ];
  drawRow(setter, [
    { runs: who, share: 1.1 },
    { runs: pay, share: 1, right: true },
  ]);
  const figure = (label: string, text: string, share = 1): Block => ({
    runs: [note(label), { text, size: 10 }],
    share,
  });
  const locked = lock ? `${formatDate(lock.day)} by ${ENGLISH.pay.person(lock.byName)}` : '';
  drawRow(
    setter,
    [
      figure('Classes held', String(heldClasses)),
      figure('Net sales', formatMoney(netSales, currency)),
      figure('Locked', locked, 2),
    ],
    { rule: null },
  );
}

async function drawPay(setter: Typesetter, statement: StatementView): Promise<void> {
  const { lines, currency } = statement;
  drawHeading(setter, 'Lines');
  for (const line of lines) {
    const { title, working, basis } = ENGLISH.pay.lineWords(line, statement);
    drawRow(setter, [
      { runs: [{ text: title, size: 10 }], share: 1.1 },
      { runs: [{ text: working, size: 10 }, note(basis)], share: 2.9 },
      amountBlock(line.amount, currency, 10),
    ]);
    await yieldToOthers();
  }
  if (lines.length === 0)
    drawRow(setter, [{ runs: [note('No pay rule or adjustment in this month.')], share: 1 }]);

  const steps = payoutSteps(statement).map((step) => ({ ...step, ...ENGLISH.pay.stepWords(step, currency) }));
  drawHeading(setter, 'Payout', steps.length);
  for (const { label, working = '', amount, isSum } of steps) {
    const size = isSum ? 11.5 : 10;
    drawRow(setter, [
      { runs: [{ text: label, size }], share: 1.1 },
      { runs: [{ text: working, size: 10, ink: 'muted' }], share: 2.9 },
      amountBlock(amount, currency, size),
    ]);
  }
}

function textOf<Item>(column: Column<Item>, item: Item, currency: Currency): string {
  if (column.type === 'money') return formatMoney(column.of(item), currency);
  return column.type === 'day' ? formatDate(column.of(item)) : String(column.of(item) ?? '');
}

async function drawList<Item>(
  setter: Typesetter,
  title: string,
  columns: Column<Item>[],
  pages: Pages<Item>,
  currency: Currency,
): Promise<void> {
  const items: Item[] = [];
  for await (const page of pages) items.push(...page);
  if (items.length === 0) return;
  const blocks = (runOf: (column: Column<Item>) => Run): Block[] =>
    columns.map((column) => ({
      runs: [runOf(column)],
      share: column.width,
      right: column.type === 'money' || column.type === 'count',
    }));
  const header = blocks((column) => ({ ...note(column.title), size: 8 }));
  const drawHeader = (): void => drawRow(setter, header, { padding: 4 });
  drawHeading(setter, title);
  drawHeader();
  for (const item of items) {
    const row = blocks((column) => ({ text: textOf(column, item, currency), size: 8 }));
    drawRow(setter, row, { padding: 3, onNewPage: drawHeader });
    await yieldToOthers();
  }
}

/** Dated at the lock, so that every download has the same bytes. */
async function drawStatement(contents: StatementContents): Promise<Buffer> {
  const { facilityName, month, currency, statements } = contents;
  const [statement] = statements;
  const title = `${statement.instructorName} · ${formatMonth(month)} · ${facilityName}`;
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    lang: 'en',
    bufferPages: true,
    info: { Title: title, CreationDate: new Date(statement.lock?.at ?? 0) },
  });
  const setter = new Typesetter(pdf);
  drawMasthead(setter, facilityName, statement);
  await yieldToOthers();
  await drawPay(setter, statement);
  await drawList(setter, 'Classes', CLASS_COLUMNS, contents.classes(), currency);
  await drawList(setter, 'Sales and refunds', PAYMENT_COLUMNS, contents.payments(), currency);
  if (setter.hasMissed) drawRow(setter, [{ runs: [note(MISSING_NOTE)], share: 1 }], { rule: null });
  drawFooters(setter, title);
  pdf.end();
  return buffer(pdf);
}

export const writeStatementPdf = (contents: StatementContents): Promise<Buffer> =>
  inTurn(() => drawStatement(contents));
