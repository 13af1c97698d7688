import type { Translation } from '../words';
import type { purchases as original } from '../zh-Hant/purchases';

export const purchases: Translation<typeof original> = {
  title: 'Store',
  open: 'Open the store',
  purchases: 'Purchases',
  free: 'Free quota',
  quota: {
    profile: 'Free readings: {{used}}/{{total}} used, {{left}}\u00a0left',
    pairing: 'Free pairings: {{used}}/{{total}} used, {{left}}\u00a0left',
  },
  cost: {
    slot: 'This counts towards your free quota, but only if it succeeds.',
    pass: 'Your free quota is used up, so a new one needs a pass.',
    nothing: 'This does not count towards your free quota.',
  },
  usedUp: 'Your free quota is used up. Writing starts as soon as you buy the pass.',
  held: 'What is left is held for a text that is being written. You get it back if that fails.',
  demoPrice: 'Demo store: nothing is charged',
  pass: {
    title: '{{days}}-day pass',
    for: 'For {{name}}',
    terms: {
      profile:
        'Includes this chart’s full reading, and follow-up questions for {{days}} days, up to {{most}} a day.',
      pairing:
        'Includes this pairing’s full analysis, and follow-up questions for {{days}} days, up to {{most}} a day.',
    },
    bound:
      'A pass cannot be moved, and is lost if you delete what it is for. It does not renew by itself. Buying another adds {{days}} days.',
    where:
      'A pass is for one profile or one pairing. Buy it from the question box of that reading or result.',
    buy: 'Buy the pass',
    extend: 'Extend',
    none: 'No active passes',
    until: 'Until {{date}}',
    badge_one: 'Pass · {{count}} day left',
    badge_other: 'Pass · {{count}} days left',
    willBeLost_one: 'An active pass will be lost. It cannot be moved.',
    willBeLost_other: '{{count}} active passes will be lost. They cannot be moved.',
  },
  ads: {
    title: 'Remove ads',
    terms: 'One purchase removes the banners from Calendar and Tools for good.',
    buy: 'Buy ad removal',
    removed: 'Ads are removed for good',
    shown: 'Ads are shown',
  },
  restore: {
    action: 'Restore Purchases',
    ads: 'Ad removal restored.',
    refused_one: 'The server could not verify {{count}} purchase. Try restoring again later.',
    refused_other: 'The server could not verify {{count}} purchases. Try restoring again later.',
    passes_one: '{{count}} pass restored.',
    passes_other: '{{count}} passes restored.',
    nothing:
      'There is nothing to restore. A pass comes back only while it lasts, and if its profile or pairing is on this device.',
  },
  unconfirmed_one:
    'A purchase is paid for and waiting for the server to confirm it. It will not be lost or charged again.',
  unconfirmed_other:
    '{{count}} purchases are paid for and waiting for the server to confirm them. They will not be lost or charged again.',
  pending:
    'The store is still waiting for the payment. Your purchase will arrive by itself once it is made, so there is no need to buy again.',
  seeOrders: 'See your unfinished purchase',
  bought: 'Bought',
  failure: {
    unavailable:
      'This build is not connected to an app store, so nothing can be bought or restored.',
    declined: 'The store declined the purchase. Nothing was charged.',
    products: 'The store’s products could not be loaded. Check your connection and try again.',
  },
};
