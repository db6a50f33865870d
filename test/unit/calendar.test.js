import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodAround, periodBefore } from '@tillsight/core/periods';
import { calendarOf } from '@tillsight/server/ledger/calendar';
import fc from 'fast-check';

process.env.TZ = 'America/New_York';

const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Africa/Cairo',
  'UTC',
];

test('days, hours and times agree with Intl in zones with awkward clock changes', () => {
  const instant = fc
    .integer({ min: 0, max: 2 * 365 * 48 })
    .map((halfHours) => Date.UTC(2026, 0) + halfHours * 1_800_000);
  for (const timeZone of ZONES) {
    const calendar = calendarOf({ timeZone, dayStartHour: 0 });
    const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const agrees = (at) => {
      assert.equal(`${calendar.dayOf(at)} ${calendar.clockTimeOf(at)}`, format.format(at));
      assert.equal(calendar.instantOf(calendar.timeText(at)), at);
    };
    fc.assert(fc.property(instant, agrees), { seed: 1, numRuns: 3000 });
  }
});

test('a day starts at its first instant, also where midnight is skipped or repeated', () => {
  for (const timeZone of ZONES) {
    const calendar = calendarOf({ timeZone, dayStartHour: 0 });
    for (let day = 1; day <= 365; day += 1) {
      const date = new Date(Date.UTC(2026, 0, day)).toISOString().slice(0, 10);
      const start = calendar.boundsOf(date).dayStart.getTime();
      assert.ok(calendar.dayOf(start) === date && calendar.dayOf(start - 1) < date, `${timeZone} ${date}`);
    }
  }
});

test('weeks start on Monday, and the month before the 31st is whole', () => {
  assert.deepEqual(periodAround('week', '2027-01-03'), { from: '2026-12-28', to: '2027-01-03' });
  assert.deepEqual(periodBefore('month', '2028-03-31'), { from: '2028-02-01', to: '2028-02-29' });
});
