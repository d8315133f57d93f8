import type { Address } from '../../domain/place';

export const ADDRESSES = {
  narvarte: { text: 'Uxmal 350, Narvarte Poniente', lat: 19.3935, lng: -99.1541, borough: '09014' },
  delValle: {
    text: 'Amores 1120, Del Valle Centro',
    lat: 19.3803,
    lng: -99.1672,
    borough: '09014',
  },
  roma: { text: 'Colima 220, Roma Norte', lat: 19.4193, lng: -99.1628, borough: '09015' },
  condesa: { text: 'Ámsterdam 120, Hipódromo', lat: 19.4109, lng: -99.1714, borough: '09015' },
  coyoacan: { text: 'Londres 200, Del Carmen', lat: 19.3551, lng: -99.1635, borough: '09003' },
} satisfies Record<string, Address>;
