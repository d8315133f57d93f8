import { expect, test } from 'vitest';

import { parseBookingLookup } from './bookingLookup';

const bookingId = '3f9a2c1b-7d4e-4a60-9b12-5c8e0f6d7a34';
const reference = 'AP-3F9A2C1B';

test.each([
  bookingId,
  bookingId.toUpperCase(),
  `[8/1/27, 14:02] +52 55 12345678: Hola, necesito ayuda con mi reserva ${reference} (ID ${bookingId}).`,
  `https://apapacho.example/reserva/${bookingId}/mapa`,
])('finds the id in %j', (text) => {
  expect(parseBookingLookup(text)).toEqual({ reference, bookingId });
});

test.each([
  'AP-3F9A2C1B',
  ' ap 3f9a2c1b\n',
  'AP3F9A2C1B',
  '\u200e*AP–3F9A2C1B*',
  '_3f9a2c1b_',
  'Mi tel es 55 12345678 y la reserva es AP-3F9A2C1B.',
])('finds the reference in %j', (text) => {
  expect(parseBookingLookup(text)).toEqual({ reference, bookingId: null });
});

test.each(['', 'Hola, necesito ayuda con Apapacho.', 'AP-3F9A2C1', 'AP-3F9A2C1B7', '5512345678'])(
  'finds nothing in %j',
  (text) => {
    expect(parseBookingLookup(text)).toBeNull();
  },
);
