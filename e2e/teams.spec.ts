import { readFile } from 'node:fs/promises';
import { readWorkbook } from '../apps/server/src/features/settlement/exports/testing/readers';
import { controls, expect, test } from './support';

const AUGUST = '2026-08';

/** Hana leads Joon and Sora. In August she taught three classes, two with Joon, and all three sold passes. */
async function teamInAugust(studio) {
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType({ capacity: 20 });
  const passType = await facility.passType([yoga]);
  const [hana, joon, sora] = [
    await facility.instructor({ name: 'Hana Seo' }),
    await facility.instructor({ name: 'Joon Park' }),
    await facility.instructor({ name: 'Sora Han' }),
  ];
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
  for (const [day, heads, assistantIds] of [
    ['2026-08-10', 0, []],
    ['2026-08-11', 2, [joon.id]],
    ['2026-08-12', 3, [joon.id]],
  ]) {
    const body = { classTypeId: yoga.id, day, startTime: '10:00', instructorId: hana.id, assistantIds };
    const roster = `${path}/sessions/${(await owner.post(`${path}/sessions`, body)).id}/roster`;
    for (const { memberId } of passes.slice(0, heads)) {
      const { bookingId } = await owner.post(roster, { memberId });
      await owner.put(`${roster}/${bookingId}`, { status: 'attended' });
    }
  }
  return { facility, hana, sora, passes };
}

test('a team’s pay is set up, reviewed, locked and exported, and its lead sees only the total', async ({
  app,
  page,
  studio,
}) => {
  test.slow();
  const { button, press, field, choose, pick, look, text } = controls(page);
  const { facility, hana, sora, passes } = await teamInAugust(studio);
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
    const [file] = await Promise.all([page.waitForEvent('download'), press(/^Excel workbook/)]);
    const { Lines } = await readWorkbook(await readFile(await file.path()));
    expect(Lines.flat()).toEqual(
      expect.arrayContaining(['Team commission', 90_000, 120_000, 40_000, 20_000]),
    );
    await press('Close');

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
