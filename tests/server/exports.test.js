import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse as parseCsv } from 'csv-parse/sync';
import { assertFields } from '../support/assertions.js';
import { createBookedMatch, createReportedMatch } from '../support/scenarios.js';

async function exportRows({ callAsOwner }, action) {
  return parseCsv((await callAsOwner(action, { seasonNumber: 1 })).content, {
    bom: true,
    columns: true,
  });
}

for (const name of ['=1+1', '-Zed, "Jr"', '@cell', '+1']) {
  test(`the name ${name} stays text in a CSV`, async () => {
    const match = await createBookedMatch();
    await match.callAsOwner('updateTournament', { divisionNames: [name] });
    assert.equal((await exportRows(match, 'exportTables'))[0].Division, `'${name}`);
  });
}

test('a negative goal difference stays a number in a CSV', async () => {
  const match = await createBookedMatch();
  await match.callAsOwner('setResult', match.score);
  assert.equal((await exportRows(match, 'exportTables')).at(-1)['Goal difference'], '-2');
});

test('the results CSV omits an unconfirmed score', async () => {
  const rows = await exportRows(await createReportedMatch(), 'exportResults');
  assertFields(
    rows.find((row) => row.Status === 'reported'),
    { 'Home goals': '', 'Kick-off (Europe/London)': '2027-01-12 20:00' },
  );
});

test('the calendar has a match’s start and end in UTC', async () => {
  const { content } = await (await createBookedMatch()).home.callAction('exportCalendar');
  assert.match(content, /DTSTART:20270112T200000Z\r\nDTEND:20270112T203000Z/);
});

test('a tournament name cannot add a calendar property', async () => {
  const { home } = await createBookedMatch({ name: 'A;B,C\nURL:x' });
  assert.match(
    (await home.callAction('exportCalendar')).content,
    /^DESCRIPTION:A\\;B\\,C\\nURL:x/m,
  );
});
