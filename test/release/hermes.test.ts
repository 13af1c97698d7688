import { canRunHermes } from '../../bench/engine/runtimes';
import { checkSameOnHermes } from '../../bench/engine/sameOnHermes';

// Hermes has no build for Linux on Arm.
const testWithHermes = canRunHermes() ? test : test.skip;

testWithHermes("the engine's results on Hermes equal Node's", async () => {
  await expect(checkSameOnHermes()).resolves.toEqual({
    chart: 3600,
    'chart with flows': 16,
    'month grid': 240,
    "day's almanac": 1600,
    '90-day search': 100,
  });
});
