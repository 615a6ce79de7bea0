import { lock } from '../apps/server/src/features/settlement/testing/months';
import { controls, expect, test } from './support';

test('an advance comes off the bank’s file, and leaves the year’s pay as it is', async ({
  app,
  page,
  studio,
}) => {
  const { button, choose, field, press, look, download } = controls(page);
  const facility = await studio.facility();
  const hana = await facility.instructor({ name: 'Hana Seo', withholdingKind: 'koreanFreelancer' });
  for (const instructor of [hana, await facility.instructor({ name: 'Jun Park' })]) {
    await facility.payRule(instructor, { kind: 'base', amount: 1_000_000, startsOn: '2026-08-01' });
  }
  const downloadCsv = async () => String((await download(/CSV/)).bytes);
  const toTransfer = page.getByRole('group', { name: 'To transfer', exact: true });

  await app.open(`/app/settlement/2026-08/statements/${hana.id}`, facility.owner);
  for (const amount of ['3,000,000', '300,000']) {
    await press('Add advance');
    await field('Amount').fill(amount);
    await press('Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(page.getByRole('group', { name: 'Advance carried on' })).toContainText('₩2,333,000');
  await button('Add advance').scrollIntoViewIfNeeded();
  await look('advances');
  await press('Add advance');
  await choose('Paid back');
  await field('Amount').fill('4,000,000');
  await press('Save');
  await expect(page.getByRole('dialog')).toContainText('Only ₩3,300,000 of advances');
  await look('advance-paid-back');
  await field('Amount').fill('100,000');
  await press('Save');
  await expect(page.getByRole('group', { name: 'Advance paid back' })).toContainText('₩100,000');
  await button('Remove advance').last().click();
  await press('Remove');
  await expect(page.getByRole('group', { name: 'Advance paid back' })).toHaveCount(0);
  await button('Remove advance').first().click();
  await press('Remove');
  await expect(toTransfer).toContainText('₩667,000');

  await press(/^Pay rules/);
  await press(/^Bank account/);
  await field('Bank').fill('Shinhan');
  await field('Account number').fill('12');
  await press('Save');
  await expect(page.getByRole('dialog')).toContainText('Enter 4 to 34 digits');
  await look('bank-account');
  await field('Account number').fill('010-123-456789');
  await press('Save');
  await expect(button(/Shinhan · 010123456789/)).toBeVisible();

  await lock(facility, '2026-08');
  await page.goto('/app/settlement?month=2026-08');
  await expect(page.getByText('₩1,667,000 still to pay')).toBeVisible();
  await look('month-to-pay');
  await press(/^Bank transfers/);
  await expect(button(/Jun Park.*No bank account/)).toBeVisible();
  await look('transfers');
  await press('File for the bank');
  expect(await downloadCsv()).toContain('Shinhan,010123456789,Hana Seo,667000,');

  await page.goto('/app/settlement?month=2026-08');
  await press(/^Pay in 2026/);
  await expect(button('Export year')).toBeVisible();
  await look('year-of-pay');
  await press('Export year');
  expect(await downloadCsv()).toContain('Hana Seo,1000000,30000,3000,967000,KRW,2026-08');
});
