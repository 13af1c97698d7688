import fc from 'fast-check';

import { fileName } from './sharedFile';

test.each([
  ['示例的八字命盤', '示例的八字命盤.pdf'],
  ['Bazi chart: <b>&"/..', 'Bazi-chart-b.pdf'],
  ['../../𠮷\u202Efdp', '𠮷-fdp.pdf'],
  ['..', 'almanac.pdf'],
])('%j is saved as %s', (title, name) => {
  expect(fileName(title, 'pdf')).toBe(name);
});

test('any title gives a name that every file system takes', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(fc.oneof(anyText, fc.string(), fc.constant('𠮷'.repeat(99))), (title) => {
      const name = fileName(title, 'pdf');
      expect(name).toMatch(/^[^\0-,./:-@[-`{-\x7f]+\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
