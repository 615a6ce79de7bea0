import {
  readCsv,
  readPdf,
  readWorkbook,
  readZip,
} from '../apps/server/src/features/settlement/exports/testing/readers';
import { lock } from '../apps/server/src/features/settlement/testing/months';
import { controls, expect, test } from './support';

const AUGUST = '2026-08';

/** Hana leads Joon and Sora. July is locked. In August she taught three classes, and all three sold passes. */
async function teamInAugust(studio) {
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType({ capacity: 20 });
  const passType = await facility.passType([yoga]);
  const [hana, joon, sora] = [
    await facility.instructor({ name: 'Hana Seo' }),
    await facility.instructor({ name: 'Joon Park' }),
    await facility.instructor({ name: 'Sora Han', withholdingKind: 'koreanFreelancer' }),
  ];
  await facility.payRule(sora, { kind: 'base', amount: 500_000, startsOn: '2026-07-01' });
  await lock(facility, '2026-07');
  const passes = [];
  for (const [name, amount, sale] of [
    ['Minji Kim', 3_000_000, { instructorId: joon.id, price: 4_000_000 }],
    ['Jun Lee', 1_000_000, { instructorId: sora.id, renewal: true }],
    ['Yuna Choi', 1_000_001, { credits: [hana, joon].map(({ id }) => ({ instructorId: id, pct: 50 })) }],
  ]) {
    const member = await facility.member({ name });
    const body = {
      memberId: member.id,
      passTypeId: passType.id,
      amount,
      method: 'card',
      paidOn: '2026-08-03',
    };
    const sold = await owner.post(`${path}/sales`, {
      ...body,
      startsOn: body.paidOn,
      ...sale,
      idempotencyKey: crypto.randomUUID(),
    });
    passes.push({ id: sold.membershipId, memberId: member.id });
  }
  const sessions = [];
  for (const [day, heads, assistantIds] of [
    ['2026-08-10', 0, []],
    ['2026-08-11', 2, [joon.id]],
    ['2026-08-12', 3, []],
  ]) {
    const body = { classTypeId: yoga.id, day, startTime: '10:00', instructorId: hana.id, assistantIds };
    sessions.push(await owner.post(`${path}/sessions`, body));
    const roster = `${path}/sessions/${sessions.at(-1).id}/roster`;
    for (const { memberId } of passes.slice(0, heads)) {
      const { bookingId } = await owner.post(roster, { memberId });
      await owner.put(`${roster}/${bookingId}`, { status: 'attended' });
    }
  }
  return { facility, hana, sora, passes, sessions };
}

test('a month with a team, part payments, back pay and an advance is set up, reviewed, locked and exported', async ({
  app,
  page,
  studio,
}) => {
  test.slow();
  const { button, press, field, choose, pick, look, text, inDialog, download } = controls(page);
  const { facility, hana, sora, passes, sessions } = await teamInAugust(studio);
  const { owner } = facility;
  const openPay = ({ id }) => app.open(`/app/staff/${id}/pay?month=${AUGUST}`, owner);
  const chooseTeam = async (label: RegExp) => {
    await press(label);
    for (const name of ['Joon Park', 'Sora Han']) await page.getByRole('checkbox', { name }).click();
    await press('Done');
  };

  await test.step('a lead’s rules, from a template and from the form', async () => {
    await openPay(hana);
    await press('Use a template or copy');
    await choose('Team lead');
    await field('Share of the team’s sales').fill('2');
    await chooseTeam(/^The team/);
    await expect(page.getByRole('group', { name: 'What changes' })).toContainText(
      '2% of net sales by Joon Park and Sora Han',
    );
    await look('teams-template');
    await press('Add rules');

    await press('Add rule');
    await pick('Kind of pay', /Per head/);
    await field('Pay per head').fill('20,000');
    await field('Least for a class').fill('30,000');
    await field('Most for a class').fill('50,000');
    await press('Add conditions');
    await expect(page.getByRole('group', { name: 'Try it on a month' })).toContainText('+₩120,000');
    await look('teams-limits');
    await press('Save rule');
    await expect(button(/at least ₩30,000 and at most ₩50,000 a class/)).toBeVisible();
  });

  await test.step('a commission on renewals', async () => {
    await openPay(sora);
    await press('Add rule');
    await pick('Kind of pay', /Sales commission/);
    await field('Share of net sales').fill('4');
    await press('Add conditions');
    await choose('Renewals');
    await expect(page.getByRole('group', { name: 'Try it on a month' })).toContainText('+₩40,000');
    await look('teams-renewals');
    await press('Save rule');
    await expect(button(/4% of net renewal sales/)).toBeVisible();
  });

  await test.step('a raise that should have started in July, and an advance', async () => {
    await press(/₩500,000 a month/);
    await press(/Change from a date/);
    await field(/^Base/).fill('600,000');
    await field('New terms from').fill('2026-07-01');
    await page.getByRole('switch', { name: 'Post this as back pay' }).click();
    await press('Save rule');
    await expect(text(/As back pay before Aug 1, 2026/)).toBeVisible();

    await app.open(`/app/settlement/${AUGUST}/statements/${sora.id}`);
    await press('Add advance');
    await field('Amount').fill('200,000');
    await press('Save');
    await press(/^Pay rules/);
    await press(/^Bank account/);
    await field('Bank').fill('Shinhan');
    await field('Account number').fill('110-123-456789');
    await press('Save');
    await expect(button(/Shinhan · 110123456789/)).toBeVisible();
  });

  await test.step('a shared renewal with a deposit in two parts, and an assistant', async () => {
    await app.open(`/app/members/${passes[0].memberId}/assign`);
    await pick('Pass:', '10 sessions');
    await field('Price').fill('770,000');
    await choose('Deposit or split');
    await field('Payment 1').fill('200,000');
    await press('Add a payment');
    await field('Payment 2').fill('100,000');
    await field('Paid on').fill('2026-08-20');
    await pick('Credited to:', 'Hana Seo');
    await pick('Credited to:', 'Share between several');
    await pick('Instructor 2', 'Sora Han');
    await inDialog.press('Save');
    await press('Record sale');
    await expect(text('₩470,000 still to pay').first()).toBeVisible();

    await app.open(`/app/sessions/${sessions[2].id}`);
    await press('Edit session');
    await press(/^Assistants/);
    await page.getByRole('checkbox', { name: 'Joon Park' }).click();
    await press('Done');
    await press('Save');
    await expect(text('Session changed')).toBeVisible();
  });

  await test.step('the review leads to the assistant’s missing rule', async () => {
    await app.open(`/app/settlement?month=${AUGUST}`, owner);
    await press('Review and lock');
    await button(/Yoga.*Joon Park.*No pay rule counts it/)
      .first()
      .click();
    await press('Add rule');
    await field('Pay per group class').fill('10,000');
    await press('Add conditions');
    await choose('Those they assist');
    await press('Save rule');
    await expect(button(/As an assistant, ₩10,000 for each group class/)).toBeVisible();
    await press(/^Back$/);
    await expect(button(/Yoga.*Joon Park/)).toHaveCount(0);
    await press('Lock August 2026');
    await press('Lock for good');
    await expect(page.getByRole('status')).toHaveText('August 2026 is locked');
  });

  await test.step('the locked month, and what is behind it', async () => {
    await press('Export month');
    const { Lines } = await readWorkbook((await download(/^Excel workbook/)).bytes);
    // Hana: 2% of 4,650,001, and three classes. Sora: 4% of 1,150,000, and July's difference. Joon: two classes.
    expect(Lines.flat()).toEqual(
      expect.arrayContaining(['Team commission', 93_000, 120_000, 46_000, 100_000, 20_000]),
    );
    // Sora's 746,000, less 22,380 and 2,230 of tax.
    const payable = readCsv((await download(/^CSV for payroll/)).bytes).map((row) => row.Payable);
    expect(payable).toEqual([213_000, 20_000, 721_390]);
    const statements = await readZip((await download(/^All PDF statements/)).bytes);
    expect(await readPdf(statements['statement-2026-08-Sora-Han.pdf'])).toMatch(/Back pay.*₩521,390/);
    await press('Close');
    await press(/^Bank transfers/);
    await press('File for the bank');
    expect(String((await download(/CSV/)).bytes)).toContain('Shinhan,110123456789,Sora Han,521390,');
    await app.open(`/app/settlement?month=${AUGUST}`);
    await look('teams-month');
    await press(/^Pay in 2026/);
    await press('Export year');
    expect(readCsv((await download(/CSV/)).bytes).slice(-2)).toMatchObject([
      { Instructor: 'Sora Han', Month: '2026-07', Gross: 500_000 },
      { Instructor: 'Sora Han', Month: AUGUST, Gross: 746_000, 'Income tax': 22_380 },
    ]);
    await app.open(`/app/settlement?month=${AUGUST}`);

    await press(/^Joon Park.*2 assisted/);
    await look('teams-assistant');
    await press(/^Back$/);
    await press(/^Hana Seo/);
    await press(/^Attendance/);
    await expect(button(/^Yoga/)).toHaveText([/raised.*₩30,000/, /₩40,000/, /capped.*₩50,000/]);
    await look('teams-classes');
    await press(/^Back$/);
    await press(/^Team commission/);
    await expect(button(/Yuna Choi.*Joon Park.*50% of ₩1,000,001.*₩500,001/)).toBeVisible();
    await look('teams-sales');
  });

  await test.step('the lead’s own view', async () => {
    await owner.post(`${facility.path}/memberships/${passes[1].id}/refunds`, {
      amount: 100_000,
      endsPass: false,
      idempotencyKey: crypto.randomUUID(),
    });
    await app.open('/app/settlement', hana);
    await expect(button(/Team commission taken back.*−₩2,000/)).toBeVisible();
    await look('teams-own');
    await press('Previous month');
    await press(/^Team commission/);
    await expect(text('The team’s total')).toBeVisible();
    await expect(text(/Minji|Jun Lee|Yuna/)).toHaveCount(0);
    await look('teams-total');
  });
});
