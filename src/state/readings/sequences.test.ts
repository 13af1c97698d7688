import { exampleProfile } from '@test/profiles';
import { CONSENT, DAY_MS, entitlementRecord } from '@test/readings';
import { WRITTEN } from '@test/standIn';
import { createWorld, settle } from '@test/world';
import fc from 'fast-check';

import { BackendError } from '@/services/backend';

import { deleteProfile, saveProfile } from '../profiles';
import { buy } from '../purchases/purchases';
import { restore } from '../purchases/restore';
import { readEntitlements, readOrders } from '../purchases/holdings';
import {
  messagesTable,
  pairingsTable,
  passesTable,
  profilesTable,
  readingsTable,
  requestsTable,
  threadsTable,
} from '../tables';
import { draftPairing, pairingTarget } from './pairings';
import { deletePairing } from './removal';
import { ask, generate } from './request';

const USED_AT_START = 3;
const PEOPLE = [0, 1, 2, 3].map((index) =>
  exampleProfile({ id: `00000000-0000-4000-8000-00000000000${index}`, name: `P${index}` }),
);
const pair = (a, b, type) => ({ profileAId: PEOPLE[a].id, profileBId: PEOPLE[b].id, type });
const ITEMS = [
  ...PEOPLE.map(({ id }) => ({ target: { kind: 'profile', id } })),
  ...[
    pair(0, 1, 'love'),
    pair(1, 0, 'love'),
    pair(0, 1, 'family'),
    pair(2, 0, 'love'),
    pair(2, 3, 'love'),
  ].map((choice) => ({ choice, target: pairingTarget(choice) })),
];
const language = 'en';

/** What the test itself has seen happen, to hold the stored counts and passes against. */
async function createRun() {
  const world = await createWorld({
    ...Object.fromEntries(PEOPLE.map((profile) => [`profile.${profile.id}`, profile])),
    ...CONSENT,
    ...entitlementRecord({ freeReadingsUsed: USED_AT_START, freePairingsUsed: USED_AT_START }),
  });
  const used = { profile: USED_AT_START, pairing: USED_AT_START };
  return {
    world,
    used,
    paid: new Set(),
    forfeited: new Set(),
    running: new Map(),
    stored: await snapshot(world),
  };
}

async function snapshot(world) {
  const db = await world.inspect();
  const profiles = await db.list(profilesTable);
  const pairings = await db.list(pairingsTable);
  const readings = await db.list(readingsTable);
  return {
    db,
    profiles,
    readings,
    ids: new Set([...profiles, ...pairings].map(({ id }) => id)),
    written: new Map([
      ...readings.map(({ profileId }) => [profileId, 'profile']),
      ...pairings.filter(({ result }) => result).map(({ id }) => [id, 'pairing']),
    ]),
    passes: await db.list(passesTable),
    entitlements: await readEntitlements(db),
  };
}

const isHealthy = ({ device }) => device.writesLeft === Infinity && device.capacity === Infinity;
const passesOf = ({ stored }, id) => stored.passes.filter(({ targetId }) => targetId === id);
const isCovered = (run, id) => run.paid.has(id) || passesOf(run, id).length > 0;
const expiryOf = (passes) =>
  passes
    .map(({ purchasedAt }) => Date.parse(purchasedAt))
    .sort((a, b) => a - b)
    .reduce((end, time) => Math.max(end, time) + 30 * DAY_MS, 0);
const birthsIn = ({ person, a, b }) =>
  (person ? [person] : [a, b]).map(({ birth }) => birth.birthSolar);

/** Starts a request, and says whether it reached the backend. */
async function reaches({ world }, start) {
  const before = [...world.calls];
  start().catch(() => undefined);
  await settle();
  return world.calls.find((call) => !before.includes(call));
}

const STEPS = {
  async generate(run, { target, choice }) {
    const { world, stored, running } = run;
    const others = world.calls.filter((call) => running.has(call)).map((call) => running.get(call));
    const held = others.filter(({ kind, id }) => kind === target.kind && !isCovered(run, id));
    const isStored = stored.ids.has(target.id);
    const canExist =
      isStored ||
      (choice && [choice.profileAId, choice.profileBId].every((id) => stored.ids.has(id)));
    const isDue =
      canExist &&
      world.isOnline &&
      !others.some(({ id }) => id === target.id) &&
      (isCovered(run, target.id) || run.used[target.kind] + held.length < 5);

    const call = await reaches(run, () => generate(world.session, { target, language, choice }));
    if (call) running.set(call, target);
    if (isHealthy(world) || call) expect(Boolean(call)).toBe(Boolean(isDue));
  },
  async ask(run, item, number) {
    const { world, stored } = run;
    // Mostly where there is a pass, since few other questions get as far as the backend.
    const pass = stored.passes[number % (stored.passes.length + 1)];
    const target = pass ? { kind: pass.targetKind, id: pass.targetId } : item.target;
    const isAsking = world.calls.some(({ body }) => body.target?.id === target.id);
    const call = await reaches(run, () => ask(world.session, { target, language }, 'Why?'));
    const passes = passesOf({ stored: await snapshot(world) }, target.id);
    const isDue =
      world.isOnline && !isAsking && stored.written.has(target.id) && world.now < expiryOf(passes);
    if (isHealthy(world) || call) expect(Boolean(call)).toBe(isDue);
  },
  async reply({ world, running }, _, number) {
    const call = world.calls[number % world.calls.length];
    if (!call) return;
    const reply = JSON.parse(JSON.stringify(WRITTEN[call.path]));
    if (reply.aspects) reply.aspects[0].pro = birthsIn(call.body)[0];
    call.reply(reply);
    await settle();
    if (call.path === '/readings' && isHealthy(world)) {
      expect((await snapshot(world)).written.has(running.get(call).id)).toBe(true);
    }
  },
  async fail(run, _, number) {
    const call = run.world.calls[number % run.world.calls.length];
    const error = new BackendError(['network', 'timeout', 'malformed'][number % 3]);
    call?.fail(error);
  },
  async edit({ world, stored }, { target }, number) {
    const profile = stored.profiles.find(({ id }) => id === target.id);
    const fields = { ...profile, name: `N${number}`, birthSolar: `199${number % 2}-02-03` };
    if (profile)
      await attempt(
        saveProfile(world.session.db, { id: profile.id, fields, now: new Date(world.now) }),
      );
  },
  remove: ({ world: { session } }, { target: { kind, id } }, number) =>
    attempt(
      kind === 'profile'
        ? deleteProfile(session.db, id, number % 2 === 0)
        : deletePairing(session.db, id),
    ),
  async buy({ world }, { target, choice }, number) {
    world.ledger.data.set('answer', ['cancel', 'decline'][number % 8] ?? '');
    const before = (await world.sold()).length;
    const draft = choice && (await attempt(draftPairing(world.session, choice)));
    await attempt(
      number % 5 === 0 ? buy(world.session) : buy(world.session, target, draft ?? undefined),
    );
    expect((await world.sold()).length - before).toBeLessThanOrEqual(1);
  },
  restore: ({ world }) => attempt(restore(world.session)),
  restart: ({ world }) => world.restart(),
  clock: ({ world }, _, number) => void (world.now += ((number % 40) - 5) * DAY_MS),
  network({ world }, _, number) {
    world.isOnline = number % 4 !== 0;
    world.receiptError = number % 4 === 1 ? new BackendError('network') : null;
  },
  stop: ({ world }, _, number) => void (world.device.writesLeft = number % 12),
  fill({ world: { device } }, _, number) {
    device.capacity = number % 2 === 0 ? Infinity : device.size() + number * 20;
  },
};

const attempt = (work) => work.catch(() => undefined);

async function audit(run) {
  const { world, used, paid } = run;
  const before = run.stored;
  const stored = (run.stored = await snapshot(world));
  const sold = await world.sold();

  // A slot goes with a target's first text, unless a pass covers it, and with nothing else.
  for (const [id, kind] of stored.written) {
    if (!isCovered(run, id)) used[kind]++;
    paid.add(id);
  }
  const { freeReadingsUsed, freePairingsUsed, quotaProfileIds, quotaPairingIds } =
    stored.entitlements;
  expect([freeReadingsUsed, freePairingsUsed]).toEqual([used.profile, used.pairing]);
  expect(Math.max(used.profile, used.pairing)).toBeLessThanOrEqual(5);
  expect([...quotaProfileIds, ...quotaPairingIds].sort()).toEqual([...paid].sort());

  // Each pass is one sale, for this target, and lasts as long as the target does.
  const held = stored.passes.map(({ transactionId, targetId }) => `${transactionId} ${targetId}`);
  expect(new Set(held).size).toBe(held.length);
  expect(sold.map(({ transactionId, targetId }) => `${transactionId} ${targetId}`)).toEqual(
    expect.arrayContaining(held),
  );
  for (const { transactionId, targetId } of before.passes) {
    if (stored.ids.has(targetId)) expect(held).toContain(`${transactionId} ${targetId}`);
  }
  for (const { targetId } of stored.passes) {
    const passes = passesOf(run, targetId);
    expect(Math.max(...passes.map(({ expiresAt }) => Date.parse(expiresAt)))).toBe(
      expiryOf(passes),
    );
  }
  for (const { transactionId, targetId } of sold) {
    if (targetId && !stored.ids.has(targetId)) run.forfeited.add(transactionId);
  }

  // Nothing is half done.
  for (const { profileId, aspects } of stored.readings) {
    expect(stored.profiles.find(({ id }) => id === profileId)?.birthSolar).toBe(aspects[0].pro);
  }
  for (const table of [passesTable, threadsTable, messagesTable, requestsTable]) {
    const owners = (await stored.db.ids(table)).map((id) => id.split('.')[0]);
    expect(owners.filter((id) => !stored.ids.has(id))).toEqual([]);
  }
  const threads = await stored.db.list(threadsTable);
  expect(await stored.db.ids(messagesTable)).toHaveLength(
    threads.reduce((sum, { length }) => sum + length, 0),
  );
  expect(stored.db.unreadableCount()).toBe(0);
}

const WEIGHTS = { generate: 7, reply: 7, buy: 5, ask: 4, stop: 3, restart: 2 };
const step = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
  fc.nat(ITEMS.length - 1),
  fc.nat(199),
);

test('no sequence loses, doubles or moves a slot or a pass', async () => {
  const reached = { fullQuota: 0, passes: 0, messages: 0, stops: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(fc.noBias(step), { maxLength: 70, size: 'max' }), async (steps) => {
      const run = await createRun();
      const { world } = run;
      try {
        for (const [name, item, number] of steps) {
          await STEPS[name](run, ITEMS[item], number);
          await settle();
          await audit(run);
          if (world.device.writesLeft >= 0) continue;
          reached.stops++;
          await world.restart();
          await audit(run);
        }
      } finally {
        Object.assign(world, { isOnline: true, receiptError: null });
        world.device.capacity = Infinity;
        await world.restart();
      }

      // One good launch, without Restore, grants all that was paid for.
      await audit(run);
      const { db, passes, entitlements } = run.stored;
      const sold = await world.sold();
      const owed = sold.filter(
        ({ targetId, transactionId }) => targetId && !run.forfeited.has(transactionId),
      );
      expect(passes.map(({ transactionId }) => transactionId)).toEqual(
        expect.arrayContaining(owed.map(({ transactionId }) => transactionId)),
      );
      expect(entitlements.adsRemoved).toBe(sold.some(({ productId }) => productId === 'removeAds'));
      expect(await readOrders(db)).toEqual([]);

      reached.fullQuota += Number(Math.max(run.used.profile, run.used.pairing) === 5);
      reached.passes += passes.length;
      reached.messages += (await db.ids(messagesTable)).length;
    }),
    { numRuns: 50 },
  );

  expect(Math.min(...Object.values(reached))).toBeGreaterThan(0);
}, 180_000);
