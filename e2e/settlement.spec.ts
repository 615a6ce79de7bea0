import { readFile } from 'node:fs/promises';
import {
  readCsv,
  readPdf,
  readWorkbook,
  readZip,
} from '../apps/server/src/features/settlement/exports/testing/readers';
import { lock, monthPath, statementPath } from '../apps/server/src/features/settlement/testing/months';
import { controls, expect, expectAccessible, LAPTOP, saveScreenshots, test } from './support';

const AUGUST = '2026-08';
const IN_AUGUST = Date.parse('2026-08-10T03:00:00Z');

/** Hana has a base of 1,000,000 and 20,000 a group class, and held twelve in the month. */
async function studioWithHana(studio, month: string, row = {}) {
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const hana = await facility.instructor({ name: 'Hana Seo', ...row });
  const pay = (terms) => facility.payRule(hana, { startsOn: `${month}-01`, ...terms });
  await pay({ kind: 'base', amount: 1_000_000 });
  await pay({ kind: 'perGroupClass', amount: 20_000 });
  const teach = (day: number, more = {}) =>
    facility.session(yoga, {
      day: `${month}-${String(day).padStart(2, '0')}`,
      instructorId: hana.id,
      ...more,
    });
  for (let day = 1; day <= 12; day += 1) await teach(day);
  const passType = await facility.passType([yoga]);
  const sell = async (name: string, sale = {}) =>
    facility.pass(await facility.member({ name }), passType, { sale });
  const refund = (pass, amount: number) =>
    facility.owner.post(`${facility.path}/memberships/${pass.id}/refunds`, {
      amount,
      endsPass: true,
      idempotencyKey: crypto.randomUUID(),
    });
  return { facility, hana, pay, teach, sell, refund };
}

const figure = (page, name: string) => page.getByRole('group', { name, exact: true });

/** Keeps requests to an address waiting, until the function that it gives is called. */
async function holdRequest(page, url: string) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return release;
}

test('acceptance 10: base pay and twelve group classes make 1,240,000', async ({ app, page, studio }) => {
  const { button, press, choose } = controls(page);
  const { facility, teach } = await studioWithHana(studio, '2026-09');
  await teach(13, { cancelledAt: 1 });
  await teach(20);
  await app.open('/', facility.owner);
  await page.getByRole('tab', { name: 'Settlement' }).click();
  await expect(figure(page, 'Instructor pay')).toContainText('₩1,240,000');

  await press(/Hana Seo.*12 classes.*₩1,240,000/);
  await expect(figure(page, 'Total')).toContainText('₩1,240,000');
  await expectAccessible(page);
  await press(/Group classes.*₩240,000.*12 group classes × ₩20,000/);
  await expect(button(/^Yoga/)).toHaveCount(12);
  await expectAccessible(page);
  await choose('Left out');
  await expect(button(/^Yoga/)).toHaveText([/Sep 13.*Cancelled/, /Sep 20.*Not held yet/]);
});

test('acceptance 11: a refund leaves the locked month alone, and is a negative line now', async ({
  app,
  page,
  studio,
}) => {
  const { button, press } = controls(page);
  const { facility, hana, pay, sell, refund } = await studioWithHana(studio, AUGUST);
  await pay({ kind: 'salesPct', pct: 10 });
  const passes = [
    await sell('Minji Kim', { paidAt: IN_AUGUST, instructorId: hana.id }),
    await sell('Jun Park', { paidAt: IN_AUGUST, amount: 150_000 }),
  ];
  await lock(facility, AUGUST);
  await app.open(`/app/settlement?month=${AUGUST}`, facility.owner);
  await expect(button(/^August 2026: income ₩350,000/)).toBeVisible();
  const lockedBefore = await page.getByRole('main').innerText();

  for (const pass of passes) await refund(pass, pass.value);
  await page.reload();
  await expect(button(/^September 2026: income −₩350,000/)).toBeVisible();
  expect(await page.getByRole('main').innerText()).toBe(lockedBefore);

  await press('Next month');
  await expect(
    button(/Refund to Jun Park.*sold in August 2026.*credited to nobody.*−₩150,000/),
  ).toBeVisible();
  await expect(button(/Refund to Minji Kim.*credited to Hana Seo.*−₩200,000/)).toBeVisible();
  await expectAccessible(page);
  await press(/^Hana Seo/);
  await expect(
    button(/Commission taken back.*−₩20,000.*Minji Kim’s 10 sessions, sold in August 2026/),
  ).toBeVisible();
  await expect(figure(page, 'Total')).toContainText('₩980,000');
});

test('an operator closes a month on a laptop', async ({ app, page, studio }) => {
  const { button, press, choose, text } = controls(page);
  const { facility, hana, pay, sell } = await studioWithHana(studio, AUGUST, {
    withholdingKind: 'koreanFreelancer',
  });
  await pay({ kind: 'excessSales', amount: 100_000, threshold: 5_000_000 });
  const { owner } = facility;
  const { purchaseId } = await sell('Minji Kim', { paidAt: IN_AUGUST, amount: 3_000_000 });
  await owner.post(`${monthPath(facility, '2026-07')}/expenses`, { label: 'Rent', amount: 800_000 });
  await lock(facility, '2026-07');
  await page.setViewportSize(LAPTOP);
  await app.open('/app/settlement', owner);
  await press('Open August 2026');

  await test.step('expenses', async () => {
    await press(/^Expenses ₩1,240,000/);
    await press('Copy last month’s');
    await press(/^Rent/);
    await page.getByRole('textbox', { name: 'Amount' }).fill('850,000');
    await press('Save');
    await press('Add expense');
    await page.getByRole('textbox', { name: 'What it was for' }).fill('Towels');
    await page.getByRole('textbox', { name: 'Amount' }).fill('50000.5');
    await press('Save');
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await page.getByRole('textbox', { name: 'Amount' }).fill('50000');
    await press('Save');
    await expect(figure(page, 'Expenses')).toContainText('₩2,140,000');
    await expectAccessible(page);
    await press(/^Back$/);
  });

  await test.step('an adjustment that names a month and a sale', async () => {
    await press('Add adjustment');
    await choose('Pay less');
    await page.getByRole('textbox', { name: 'Amount' }).fill('40,000');
    await page.getByRole('textbox', { name: 'Reason' }).fill('Paid twice for a class');
    await press(/^Locked month that it corrects/);
    await choose('July 2026');
    await press(/^Member whose sale it corrects/);
    await page.getByRole('radio', { name: /Minji Kim/ }).click();
    await press(/^Sale:/);
    await saveScreenshots(page, 'adjustment-sale');
    await page.getByRole('radio', { name: /10 sessions/ }).click();
    await saveScreenshots(page, 'adjustment');
    await expectAccessible(page);
    await press('Save');
    await expect(button(/Adjustment.*−₩40,000.*Paid twice.*to correct July 2026/)).toBeVisible();
    await expect(figure(page, 'Income tax')).toContainText('−₩36,000');
    const { lines } = await owner.get(statementPath(facility, AUGUST, hana));
    expect(lines.at(-1).adjustment.saleId).toBe(purchaseId);
    await expectAccessible(page);
  });

  await test.step('review, and a lock that a late entry stops once', async () => {
    await press('Review and lock');
    await expect(button('Show all 12: Empty group classes')).toBeVisible();
    await expectAccessible(page);
    await press(/^Minji Kim/);
    await expect(page).toHaveURL(new RegExp(`/sales/${purchaseId}`));
    await press(/^Back$/);
    await press('Lock August 2026');
    await expect(page.getByRole('dialog')).toContainText('₩1,200,000');
    await owner.post(`${monthPath(facility, AUGUST)}/expenses`, { label: 'Water', amount: 10_000 });
    await press('Lock for good');
    await expect(page.getByRole('alert')).toContainText('Other expenses: ₩900,000 → ₩910,000');
    await saveScreenshots(page, 'draft-changed');
    await press('Lock August 2026');
    const letLockThrough = await holdRequest(page, '**/lock');
    await press('Lock for good');
    await expect(text(/storing 1 statement, 12 classes and 1 payment\./)).toBeVisible();
    await saveScreenshots(page, 'locking');
    letLockThrough();
    await expect(page.getByRole('status')).toHaveText('August 2026 is locked');
  });

  await test.step('download', async () => {
    await press('Export month');
    const letExportThrough = await holdRequest(page, '**/export?format=xlsx');
    const downloading = controls(page).download(/^Excel workbook/);
    await expect(text('Step 1 of 2: writing every line, class and payment…')).toBeVisible();
    letExportThrough();
    const workbook = await downloading;
    await expect(text('Downloaded settlement-2026-08.xlsx')).toBeVisible();
    expect(workbook.name).toBe('settlement-2026-08.xlsx');
    expect((await readWorkbook(workbook.bytes)).Summary).toContainEqual(['Result', 890_000]);
    expect(readCsv((await controls(page).download(/^CSV for payroll/)).bytes)).toMatchObject([
      { Payable: 1_160_400 },
    ]);
    const statements = await readZip((await controls(page).download(/^All PDF statements/)).bytes);
    expect(await readPdf(statements['statement-2026-08-Hana-Seo.pdf'])).toContain('Payable ₩1,160,400');
    await saveScreenshots(page, 'export');
    await press('Close');
    await expect(figure(page, 'Payable').first()).toContainText('₩1,160,400');
    await expect(button('Add adjustment')).toBeHidden();
  });

  await test.step('mark as paid', async () => {
    await press('Mark all as paid');
    await page.getByRole('textbox', { name: 'Day of payment' }).fill('2026-09-10');
    await press('Save');
    await expect(page.getByText('Everyone is paid')).toBeVisible();
    await expect(page.getByText('Paid on Sep 10, 2026', { exact: true })).toBeVisible();
  });
});

test('an adjustment can be removed while its month is open', async ({ app, page, studio }) => {
  const { press } = controls(page);
  const { facility, hana } = await studioWithHana(studio, '2026-09');
  await facility.owner.post(`${statementPath(facility, '2026-09', hana)}/adjustments`, {
    amount: 5_000,
    reason: 'Workshop',
  });
  await app.open(`/app/settlement/2026-09/statements/${hana.id}`, facility.owner);
  await press(/Adjustment.*Workshop/);
  await press('Remove adjustment');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(figure(page, 'Total')).toContainText('₩1,240,000');
});

test('an instructor follows their own pay, and sees nothing else', async ({ app, page, studio }) => {
  const { button, press } = controls(page);
  const { facility, hana, pay, teach, sell } = await studioWithHana(studio, AUGUST, { name: '서하나' });
  const colleague = await facility.instructor({ name: 'Jun Park' });
  await pay({ kind: 'excessClass', amount: 5_000, threshold: 4 });
  await pay({ kind: 'excessSales', amount: 100_000, threshold: 500_000 });
  await lock(facility, AUGUST);
  await teach(1, { day: '2026-09-01' });
  await sell('Minji Kim', { instructorId: hana.id });
  await sell('Someone Else', { amount: 777_000 });

  await app.open('/app/settlement', hana);
  await expect(figure(page, 'Payable so far')).toContainText('₩1,020,000');
  await expect(button(/1 class so far: 4 more to be above 4/)).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/Result|Expenses|Jun Park|777|Add adjustment/);
  await expectAccessible(page);
  await press(/₩300,001 more in net sales to be above ₩500,000/);
  await expect(page.getByRole('main')).toContainText(/Minji Kim.*₩200,000/);
  await press(/^Back$/);
  await press(/^Net sales ₩200,000/);
  await expect(figure(page, 'Net sales')).toContainText('₩200,000');
  await expect(page.getByRole('main')).toContainText(/Minji Kim.*₩200,000/);
  await expect(page.getByRole('main')).not.toContainText('Someone Else');
  await press(/^Back$/);

  await press(/^August 2026 Locked/);
  await expect(button('Mark as paid')).toBeHidden();
  await press('Export statement');
  const pdf = await controls(page).download(/^PDF statement/);
  expect(pdf.name).toBe('statement-2026-08-서하나.pdf');
  expect(await readPdf(pdf.bytes)).toContain('서하나 Pay statement for August 2026 Payable ₩1,280,000');

  await app.open(`/app/settlement/${AUGUST}/statements/${colleague.id}`);
  await expect(
    page.getByText('Instructors can see and change only their own classes and pay.'),
  ).toBeVisible();
});

test('the manual’s worked month is what the screens show', async ({ app, page, studio }) => {
  const { press } = controls(page);
  studio.clock.set(IN_AUGUST);
  const { facility, hana, pay, sell, refund } = await studioWithHana(studio, AUGUST, {
    withholdingKind: 'koreanFreelancer',
  });
  await pay({ kind: 'excessClass', amount: 5_000, threshold: 10 });
  await pay({ kind: 'excessSales', amount: 100_000, threshold: 1_800_000 });
  await pay({ kind: 'salesPct', pct: 8, startsOn: '2026-07-01', endsOn: '2026-07-31' });
  await pay({ kind: 'salesPct', pct: 10 });
  const july = await sell('Minji Kim', {
    amount: 300_000,
    instructorId: hana.id,
    paidAt: Date.parse('2026-07-10'),
  });
  await lock(facility, '2026-07');
  await refund(july, 300_000);
  await refund(await sell('Jun Park', { amount: 2_200_000, instructorId: hana.id }), 200_000);
  await sell('Yuna Lee', { amount: 1_500_000 });
  await facility.owner.post(`${monthPath(facility, AUGUST)}/expenses`, { label: 'Rent', amount: 900_000 });
  await facility.owner.post(`${statementPath(facility, AUGUST, hana)}/adjustments`, {
    amount: 50_000,
    reason: 'Weekend workshop',
  });
  studio.clock.set('2026-09-02T00:00:00Z');

  await page.setViewportSize(LAPTOP);
  await app.open(`/app/settlement?month=${AUGUST}`, facility.owner);
  const [, workedMonth] = /## A worked month(.*?)\n## /s.exec(await readFile('docs/settlement.md', 'utf8'));
  const rows = workedMonth.split('\n').filter((line) => /^\|.*₩/.test(line));
  expect(rows).toHaveLength(20);
  for (const row of rows) {
    const [label, ...cells] = row
      .split('|')
      .map((cell) => cell.trim())
      .filter(Boolean);
    // The innermost element with the label and every cell is that row, and not the whole page.
    let holders = page.locator('div, button').filter({ has: page.getByText(label, { exact: true }) });
    for (const cell of cells) holders = holders.filter({ has: page.getByText(cell, { exact: true }) });
    await expect(holders.last(), row).toBeVisible();
    expect((await holders.last().innerText()).split('\n').length, row).toBeLessThan(7);
  }
  await press('Review and lock');
  await expect(page.getByRole('heading', { name: 'Bonuses lost to a refund' })).toBeVisible();
});
