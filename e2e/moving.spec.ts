import { givenMover, MOVING_DAY, sample } from '../apps/server/src/features/imports/testing/moving';
import { controls, expect, test } from './support';

test.use({ studioOptions: { now: MOVING_DAY } });

const { files } = JSON.parse(sample('expected.json').toString());

/** Each finds a time zone of the file's country. */
const CITIES = { KR: 'Seoul', DE: 'Berlin', US: 'Chicago' };

for (const [fileName, { country, currency, members, problems, notices }] of Object.entries(files)) {
  test(`a new operator gets from ${fileName} to a member’s booking`, async ({ app, page, anotherDevice }) => {
    test.setTimeout(180_000);
    const { press, field, pick, choose, button, text, title, inDialog, look, download } = controls(page);
    const [{ name, phone, passes }] = members;

    async function chooseFile() {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
      await chooser.setFiles({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: sample(fileName),
      });
      await expect(title('Check the import')).toBeVisible({ timeout: 30_000 });
    }

    await test.step('the operator sets a class up', async () => {
      await app.signIn({ contact: 'rita@example.com', role: 'operator' });
      await field('Your name').fill('Rita Owner');
      await field('Facility name').fill('Riverside Yoga');
      await field('Area or address').fill(CITIES[country]);
      await press(/^Sports:/);
      await page.getByRole('checkbox', { name: 'Yoga' }).click();
      await press('Done');
      await press(/^Time zone:/);
      await page.getByRole('searchbox').fill(CITIES[country]);
      await choose(new RegExp(`/${CITIES[country]}`));
      await pick('Currency', currency);
      await press('Create facility');
      await press(/Add a class type/);
      await field('Name').fill('Morning Flow');
      await field('Capacity').fill('12');
      await press('Save');
      await press(/Schedule a session/);
      await field('Date').fill('2027-03-03');
      await field('Starts at').fill('10:00');
      await press('Add to schedule');
      await page.getByRole('tab', { name: 'Dashboard' }).click();
    });

    await test.step('imports the file', async () => {
      await press(/^Import members/);
      if (notices) await look('moving');
      await chooseFile();
      await expect(text(name).first()).toBeVisible();
      if (problems.length > 0) {
        await choose(/^To check/);
        await text('The phone number is too short.').scrollIntoViewIfNeeded();
        await look('import-problems');
        await press(/^Download the rows with problems/);
        expect((await download(/^CSV/)).bytes.toString()).toContain('박샘플,010-4000-03');
        await page.keyboard.press('Escape');
      }
      if (notices) {
        await expect(button('Import')).toBeDisabled();
        await look('import-question');
        await press('Answer');
        await field(/^How many sessions did “10er-Karte”/).fill('10');
        await look('import-choices');
        await inDialog.press('Apply');
        await expect(text(/6 of 10 left · €1,150.50/)).toBeVisible({ timeout: 30_000 });
      }
      if (fileName.endsWith('.xlsx')) {
        await press(/^Columns/);
        await pick('메모', 'Not imported');
        await look('import-columns');
        await inDialog.press('Apply');
        await expect(button(/^Columns.*메모/)).toBeVisible({ timeout: 30_000 });
        await expect(text('무릎 주의')).toHaveCount(0);
      }
      await press('Import');
      await expect(title('Imported')).toBeVisible();
      if (notices) {
        await expect(button(/^Léa Sample/)).toBeVisible();
        await look('import-done');
      }
      if (fileName.endsWith('.xls')) {
        await press('Undo this import');
        await inDialog.press('Undo');
        await expect(title('Undone')).toBeVisible();
        await app.open('/app/members');
        await press('Import and export');
        await chooseFile();
        await press('Discard');
        await chooseFile();
        await press('Import');
        await expect(title('Imported')).toBeVisible();
        await press('Back');
        await look('moving-earlier');
        await press(/^Members With contacts/);
        expect((await download(/^CSV/)).bytes.toString()).toContain(name);
        await page.keyboard.press('Escape');
        await press(/Imported$/);
      }
      await press('See members');
      await expect(button(new RegExp(name))).toBeVisible();
    });

    await test.step('and a member books on their pass', async () => {
      const device = await anotherDevice();
      const member = controls(device.page);
      await device.signIn({ contact: phone, role: 'member' });
      await device.open('/app/memberships');
      await member.press('This is me');
      await member.press(`Book a class with ${passes[0].name}`);
      await member.press(/^Morning Flow/);
      await member.inDialog.press('Reserve');
      await expect(member.text('Morning Flow reserved')).toBeVisible();
    });
  });
}

test('an operator says what a column counts, and where another table starts', async ({
  app,
  page,
  studio,
}) => {
  const { press, choose, pick, button, text, inDialog, look } = controls(page);
  const { owner, preview } = await givenMover(studio);
  const file = [
    'Name,Pass,First day,Last day,Total sessions,Credits,Price',
    'Ana Sample,Reformer,2027-02-01,2027-06-30,,7,200000',
    '',
    'Wer,Karte,Beginn,Ende,Rest,Gesamt,Preis',
    'Bo Sample,Reformer,2027-02-01,2027-06-30,10,20,200000',
  ];
  const { id } = await preview(file.join('\n'));
  await app.open(`/app/import-export/${id}`, owner);
  await expect(button('Import')).toBeDisabled();
  await look('import-count-asked');
  await press('Answer');
  await pick('Does another table start in row 4', /^Yes/);
  await press(/^What does the column “Credits” count/);
  await look('import-count-options');
  await choose('The sessions that are left');
  await look('import-count-answered');
  await inDialog.press('Apply');
  await press('Answer');
  await inDialog.field(/^How many sessions did “Reformer”/).fill('10');
  await inDialog.press('Apply');
  await expect(text(/7 of 10 left/)).toBeVisible({ timeout: 30_000 });
  await expect(text(/starts in row 4 has other headings/)).toBeVisible();
  await look('import-count-read');
});
