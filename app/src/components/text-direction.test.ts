import { isRightToLeft } from './text-direction';

it.each([
  ['متى يصدر الإصدار التجريبي؟', true],
  ['Zoom הפגישה תתקיים ביום שישי', true],
  ['What does שלום mean here?', false],
  ['12:30', false],
])('isRightToLeft of "%s" is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
