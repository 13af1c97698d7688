import fc from 'fast-check';

import { isPassActive, passDaysLeft, passExpiry } from './passes';

const at = (day) => Date.parse(`${day}T08:00:00Z`);
const pass = (day, transactionId = day) => ({ transactionId, purchasedAt: `${day}T08:00:00Z` });

test('with no purchase there is no pass', () => {
  expect(passExpiry([])).toBeNull();
  expect(isPassActive([], at('2027-01-01'))).toBe(false);
  expect(passDaysLeft([], at('2027-01-01'))).toBe(0);
});

test('a pass is active until the instant 30 days on, and its days are rounded up', () => {
  const passes = [pass('2027-01-01')];
  expect(passDaysLeft(passes, at('2027-01-01'))).toBe(30);
  expect(passDaysLeft(passes, at('2027-01-01') + 1)).toBe(30);
  expect(passDaysLeft(passes, at('2027-01-31') - 1)).toBe(1);
  expect(isPassActive(passes, at('2027-01-31') - 1)).toBe(true);
  expect(isPassActive(passes, at('2027-01-31'))).toBe(false);
  expect(passDaysLeft(passes, at('2027-06-01'))).toBe(0);
});

test('a second pass extends an active one, and starts afresh after an expired one', () => {
  expect(passExpiry([pass('2027-01-01'), pass('2027-01-20')])).toBe(at('2027-03-02'));
  expect(passExpiry([pass('2027-01-01'), pass('2027-04-01')])).toBe(at('2027-05-01'));
});

test('the expiry equals that of spending one paid day at a time, in any order and with repeats', () => {
  const DAY = 86_400_000;
  fc.assert(
    fc.property(fc.array(fc.nat(200), { minLength: 1, maxLength: 8 }), (days) => {
      let [balance, lastPaid] = [0, 0];
      for (let day = 0; day < 500; day++) {
        balance += 30 * days.filter((bought) => bought === day).length;
        if (balance > 0) [balance, lastPaid] = [balance - 1, day];
      }
      const passes = days.map((day, index) => ({
        transactionId: `t${index}`,
        purchasedAt: new Date(day * DAY).toISOString(),
      }));
      expect(passExpiry([...passes, ...passes.slice(0, 2)])).toBe((lastPaid + 1) * DAY);
    }),
  );
});
