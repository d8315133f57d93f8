import { expect, test } from 'vitest';

import { parsePhone } from './phone';

test.each([
  '55 1234 5678',
  '+52 1 55 1234 5678',
  '(55) 1234-5678',
  '55.1234.5678',
  '+52 55 1234 5678',
  '(+52) 55 1234 5678',
  '52 55 1234 5678',
  '521 55 1234 5678',
  '0052 55 1234 5678',
  '044 55 1234 5678',
  '01 55 1234 5678',
  '\u202a+52\u00a055\u20111234\u20115678\u202c',
])('parsePhone reads %j as a Mexico City number', (text) => {
  expect(parsePhone(text)).toBe('+525512345678');
});

test.each([
  ['+34 612 34 56 78', '+34612345678'],
  ['+1 (415) 555-2671', '+14155552671'],
])('parsePhone keeps the country of %j', (text, expectedPhone) => {
  expect(parsePhone(text)).toBe(expectedPhone);
});

test.each(['', '1234 5678', '55 1234 567', '55 1234 56789', 'no tengo', 'ana5512345678@correo.mx'])(
  'parsePhone rejects %j',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);
