import { parseCell } from './parseCell.js';

test.each([
  '2027-03-25',
  '2027/3/25',
  '20270325',
  '2027-03-25T23:30:00Z',
  '3/25/27',
  '25.03.2027',
  '3/25/2027 4:05 PM',
  '25-Mar-27',
  'Thursday, March 25th, 2027',
  '25 de marzo de 2027',
  '46471',
])('reads the date %s', (text) => {
  expect(parseCell(text, { type: 'date' })).toEqual({ value: '2027-03-25' });
});

test.each([
  ['1.234,50', '1234.5'],
  ['1 234,50 €', '1234.5'],
  ['$1,234.50', '1234.5'],
  ['USD 12', '12'],
  ['2,5', '2.5'],
  ['(3)', '-3'],
  ['3-', '-3'],
  ['1.25E+01', '12.5'],
  [0.1 + 0.2, '0.3'],
  [1.234, '1.234'],
])('reads the number %p as %s', (cell, expected) => {
  expect(parseCell(cell, { type: 'decimal' })).toEqual({ value: expected });
});

test.each([
  ['date', '01/02/2027', 'dayFirst', '2027-02-01'],
  ['date', '01/02/2027', 'monthFirst', '2027-01-02'],
  ['decimal', '1.234', 'decimalPoint', '1.234'],
  ['decimal', '1.234', 'decimalComma', '1234'],
])('reads the %s %s in the format %s as %s', (type, text, format, expected) => {
  expect(parseCell(text, { type }, format)).toEqual({ value: expected });
});

test.each([
  ['date', '01/02/2027', 'ambiguousDate'],
  ['date', '2027-02-30', 'invalidDate'],
  ['date', 'March 2027', 'invalidDate'],
  ['decimal', '1,234', 'ambiguousNumber'],
  ['decimal', '12 boxes', 'invalidNumber'],
  ['decimal', '1.23E+11', 'invalidNumber'],
  ['identifier', '1,23E+17', 'shortenedNumber'],
  ['identifier', 123456789012345000, 'shortenedNumber'],
  ['text', '#REF!', 'formulaError'],
  ['text', 'K\ufffdlte', 'garbledText'],
  ['boolean', 'maybe', 'invalidBoolean'],
])('refuses the %s %p as %s', (type, cell, cause) => {
  expect(parseCell(cell, { type })).toEqual({ cause });
});

test.each([
  ['Sí', true],
  ['TRUE', true],
  ['no', false],
  [0, false],
])('reads %p as %p', (cell, expected) => {
  expect(parseCell(cell, { type: 'boolean' })).toEqual({ value: expected });
});
