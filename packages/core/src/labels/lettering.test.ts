import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldData, printable, widthOf, wrap } from './lettering';

test.each([
  ['Peña', 'Peña'],
  ['Pen\u0303a', 'Peña'],
  ['Nguyễn Đức', 'Nguyen Duc'],
  ['Łukasz O’Neil — “Jr”', `Lukasz O'Neil - "Jr"`],
  ['Ḥasan Ǹdongo', 'Hasan Ndongo'],
  ['Иванов', 'Ivanov'],
  ['two\nlines\u0000\u200b', 'two lines'],
  ['王 🚚', '? ?'],
])('%j prints as %j', (typed, printed) => {
  expect(printable(typed)).toBe(printed);
});

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 100 }),
  fc.string({ unit: fc.constantFrom('^XZ', '~JA', '_5E', '\\&', 'W', ' ', 'ñ'), size: 'medium' }),
);

test('no text can end its field or start a command', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const field = fieldData(printable(text));
      expect(field).toMatch(/^(\^FD[^^~_\\]*|\^FH\^FD([^^~_\\]|_[0-9A-F]{2})*)\^FS$/);
      expect(field).toMatch(/^[ -~]*$/);
    }),
  );
});

test('wrapping keeps every character and every line inside its width', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const lines = wrap(text, 22, 120);
      expect(lines.join('').replaceAll(' ', '')).toBe(printable(text).replaceAll(' ', ''));
      for (const line of lines) expect(widthOf(line.trimEnd(), 22)).toBeLessThanOrEqual(120);
    }),
  );
});
