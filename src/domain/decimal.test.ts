import { formatDecimalInput, parseDecimal } from './decimal';

it.each([
  ['2,2', 2.2],
  [' 2.2 ', 2.2],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['1200', 1200],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', '4d', '1e3', '1.2.3', '-5'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it.each(['1,200', '1.200', '300,000'])('rejects the ambiguous "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it('formats 1.125 so that it parses back', () => {
  expect(parseDecimal(formatDecimalInput(1.125))).toBe(1.125);
});
