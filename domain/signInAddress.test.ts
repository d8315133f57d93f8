import { expect, it } from 'vitest';

import { parseSignInAddress } from './signInAddress';

it('trims and lowercases an e-mail address', () => {
  expect(parseSignInAddress(' Ana@Correo.MX ')).toEqual({
    channel: 'email',
    address: 'ana@correo.mx',
  });
});

it.each(['55 1234 5678', '+52 1 55 1234 5678', '(55) 1234-5678'])('parses %j as E.164', (text) => {
  expect(parseSignInAddress(text)).toEqual({ channel: 'sms', address: '+525512345678' });
});

it.each([
  ['ana.correo.mx', 'signInEmailInvalid'],
  ['ana@correo', 'signInEmailInvalid'],
  ['ana@correo.mx, luis@correo.mx', 'signInEmailInvalid'],
  ['55 1234', 'signInPhoneInvalid'],
  ['+1 213 373 4253', 'smsCountryUnsupported'],
])('refuses %j as %s', (text, code) => {
  expect(() => parseSignInAddress(text)).toThrow(code);
});
