import { beforeEach, expect, test, vi } from 'vitest';

import { useReminderStore } from '@/stores/reminder-store';

import { planOwnReminders } from './own-reminders';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: () => null, setItem() {} },
}));
vi.stubEnv('TZ', 'Europe/Berlin');

const USUAL = { isOn: true, hasXpToday: false, reminderTime: '19:00', nativeLang: 'en' };
const setReminders = vi.fn();

beforeEach(() => void useReminderStore.setState({ scheduled: [] }));

async function planAt(localTime, changes = {}) {
  await planOwnReminders({ setReminders }, { ...USUAL, ...changes }, new Date(localTime));
  return setReminders.mock.lastCall[0];
}

test('each of 30 days gets one reminder, at the same time across a change of clocks', async () => {
  const moments = await planAt('2027-03-27T12:00');
  expect(moments).toHaveLength(30);
  expect(moments.slice(0, 2)).toEqual([
    new Date('2027-03-27T18:00Z'),
    new Date('2027-03-28T17:00Z'),
  ]);
});

test("XP cancels today's reminder alone, and an undo brings it back", async () => {
  const [afterXp] = await planAt('2027-06-10T12:00', { hasXpToday: true });
  expect(afterXp).toEqual(new Date('2027-06-11T19:00'));
  const [afterUndo] = await planAt('2027-06-10T12:01');
  expect(afterUndo).toEqual(new Date('2027-06-10T19:00'));
});

test('a day that has had its reminder gets no other, whatever is changed', async () => {
  await planAt('2027-06-09T12:00');
  await planAt('2027-06-10T19:30', { isOn: false });
  const [next] = await planAt('2027-06-10T19:31', { reminderTime: '21:00' });
  expect(next).toEqual(new Date('2027-06-11T21:00'));
});

test('a time that passed unscheduled does not use up the day', async () => {
  const [missed] = await planAt('2027-06-10T19:30');
  expect(missed).toEqual(new Date('2027-06-11T19:00'));
  const [moved] = await planAt('2027-06-10T19:31', { reminderTime: '21:00' });
  expect(moved).toEqual(new Date('2027-06-10T21:00'));
});

test('switching off cancels them all', async () => {
  await planAt('2027-06-10T12:00');
  expect(await planAt('2027-06-10T12:01', { isOn: false })).toEqual([]);
});

test('they are worded in Spanish for a Spanish speaker', async () => {
  await planAt('2027-06-10T12:00', { nativeLang: 'es' });
  expect(setReminders.mock.lastCall[1]).toMatchObject({
    title: 'Hora de practicar',
    subject: { kind: 'streak' },
  });
});
