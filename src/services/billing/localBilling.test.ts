import { memoryStore } from '@test/memoryStore';

import { billing } from '.';
import { localBilling } from './localBilling';

const demoStore = (ledger) =>
  localBilling({ ledger, account: async () => [], demo: true, now: () => 0 });

test('a build without the demo flag sells and restores nothing', async () => {
  expect(await billing.getProducts()).toEqual([]);
  await expect(billing.buy('removeAds')).rejects.toMatchObject({ kind: 'unavailable' });
  await expect(billing.restore()).rejects.toMatchObject({ kind: 'unavailable' });
});

test('the ledger keeps each sale with its target, and sells ad removal once', async () => {
  const ledger = memoryStore();
  await demoStore(ledger).buy('pass30', 'target');
  await demoStore(ledger).buy('removeAds');
  await demoStore(ledger).buy('removeAds');

  expect(await demoStore(ledger).restore()).toMatchObject([
    { productId: 'pass30', targetId: 'target', purchasedAt: '1970-01-01T00:00:00.000Z' },
    { productId: 'removeAds' },
  ]);
});
