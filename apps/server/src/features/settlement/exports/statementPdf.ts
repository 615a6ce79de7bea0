import { formatMoney } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import { advanceSteps } from '@facility/domain/settlement/advances';
import { payoutSteps } from '@facility/domain/settlement/payout';
import type { Words } from '@facility/domain/words/index';
import { buffer } from 'node:stream/consumers';
import { memoized } from '@facility/domain/memoized';
import type { PaymentView, StatementView } from '../schemas';
import type { Column } from '../../../files/columns';
import type { TaughtClass } from './contents';
import { drawFooters, drawRow, INK, makeRoom, MARGIN } from './pdfPage';
import type { Block, Run } from './pdfPage';
import { StampingDocument } from './pdfStamps';
import { drawTable } from './pdfTable';
import type { TableLocale } from './pdfTable';
import { MISSING, Typesetter } from './pdfText';
import { classColumns, paymentColumns, roleColumn, saleKindColumn, shareColumns } from './tables';

export interface PdfOrder {
  facilityName: string;
  locale: string;
  statement: StatementView;
  classes: TaughtClass[];
  payments: PaymentView[];
}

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

function drawMasthead(
  setter: Typesetter,
  { files, pay, formats }: Words,
  { facilityName, statement }: PdfOrder,
): void {
  const { instructorName, month, currency, payable, heldClasses, assistedClasses, netSales, lock } =
    statement;
  setter.pdf.rect(0, 0, setter.pdf.page.width, 8).fill(INK.accent);
  const who: Run[] = [
    { text: facilityName, size: 11, ink: 'muted' },
    { text: instructorName, size: 22 },
    { text: files.pdf.heading(month), size: 11 },
  ];
  const amount: Run[] = [
    { text: files.columns.payable, size: 11, ink: 'muted' },
    { text: formatMoney(payable, currency), size: 22, ink: 'accent' },
  ];
  drawRow(setter, [
    { runs: who, share: 1.1 },
    { runs: amount, share: 1, right: true },
  ]);
  const figure = (label: string, text: string, share = 1): Block => ({
    runs: [note(label), { text, size: 10 }],
    share,
  });
  const locked = lock ? files.pdf.lockedBy(formats.date(lock.day), pay.author(lock.byName)) : '';
  drawRow(
    setter,
    [
      figure(files.pdf.classesHeld, String(heldClasses)),
      ...(assistedClasses ? [figure(files.pdf.classesAssisted, String(assistedClasses))] : []),
      figure(files.pdf.netSales, formatMoney(netSales, currency)),
      figure(files.pdf.locked, locked, 2),
    ],
    { rule: null },
  );
}

function drawPay(setter: Typesetter, { files, pay }: Words, statement: StatementView): void {
  const { lines, currency } = statement;
  drawHeading(setter, files.sheets.lines);
  for (const line of lines) {
    const { title, working, basis } = pay.lineWords(line, statement);
    drawRow(setter, [
      { runs: [{ text: title, size: 10 }], share: 1.1 },
      { runs: [{ text: working, size: 10 }, note(basis)], share: 2.9 },
      amountBlock(line.amount, currency, 10),
    ]);
  }
  if (lines.length === 0) drawRow(setter, [{ runs: [note(files.pdf.noLines)], share: 1 }]);

  const steps = [...payoutSteps(statement), ...advanceSteps(statement)].map((step) => ({
    ...step,
    ...pay.stepWords(step, currency),
  }));
  drawHeading(setter, files.pdf.payout, steps.length);
  for (const { label, working = '', amount, isSum } of steps) {
    const size = isSum ? 11.5 : 10;
    drawRow(setter, [
      { runs: [{ text: label, size }], share: 1.1 },
      { runs: [{ text: working, size: 10, ink: 'muted' }], share: 2.9 },
      amountBlock(amount, currency, size),
    ]);
  }
}

function drawList<Item>(
  setter: Typesetter,
  title: string,
  columns: Column<Item>[],
  items: Item[],
  locale: TableLocale,
): void {
  if (items.length === 0) return;
  drawHeading(setter, title);
  drawTable(setter, columns, items, locale);
}

/** Dated at the lock, so that every download has the same bytes. */
export function drawStatement(words: Words, order: PdfOrder): Promise<Buffer> {
  const { facilityName, statement, classes, payments } = order;
  const { files, formats } = words;
  const title = files.pdf.title(statement.instructorName, statement.month, facilityName);
  const pdf = new StampingDocument({
    size: 'A4',
    margin: MARGIN,
    lang: formats.locale.language,
    bufferPages: true,
    info: { Title: title, CreationDate: new Date(statement.lock?.at ?? 0) },
  });
  const setter = new Typesetter(pdf);
  const locale = { formatDay: memoized(formats.date), currency: statement.currency };
  drawMasthead(setter, words, order);
  drawPay(setter, words, statement);
  // A page is narrow, so a column that would say the same of every row is left off.
  const [ofClasses, ofPayments] = [classColumns(words), paymentColumns(words)];
  if (classes.some(({ assisted }) => assisted)) ofClasses.push(roleColumn(words));
  if (payments.some(({ wholeAmount }) => wholeAmount !== undefined)) ofPayments.push(...shareColumns(words));
  if (payments.some(({ saleKind }) => saleKind === 'renewal')) ofPayments.push(saleKindColumn(words));
  drawList(setter, files.sheets.classes, ofClasses, classes, locale);
  drawList(setter, files.pdf.payments, ofPayments, payments, locale);
  if (setter.hasMissed)
    drawRow(setter, [{ runs: [note(files.pdf.missing(MISSING))], share: 1 }], { rule: null });
  drawFooters(setter, title, files.pdf.page);
  pdf.end();
  return buffer(pdf);
}
