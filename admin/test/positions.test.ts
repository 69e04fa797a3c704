import { describe, expect, it } from 'vitest';
import {
  formatCoordinates,
  getMapsUrl,
  isPositionText,
  parsePosition,
  POSITION_MESSAGES,
} from '../src/utils/positions';

const DUBAI = { lat: expect.closeTo(25.2048, 4), lon: expect.closeTo(55.2708, 4) };
const GOOGLE_PLACE_LINK =
  'https://www.google.com/maps/place/Caf%C3%A9+Bloom/@25.19,55.26,15z/data=!3m1!4b1!4m6!3m5!1s0x3e5f:0xff45!8m2!3d25.2048!4d55.2708!16s%2Fg%2F11?entry=ttu';

describe('parsePosition', () => {
  it.each([
    '25.2048, 55.2708',
    '25.2048,55.2708',
    ' 25.2048\t55.2708\n',
    '(25.2048, 55.2708)',
    '25,2048, 55,2708',
    '25,2048; 55,2708',
    'Lat: 25.2048, Long: 55.2708',
    '25.2048° N, 55.2708° E',
    '25.2048N 55.2708E',
    `25°12'17.3"N 55°16'14.9"E`,
    '25° 12′ 17.3″ N, 55° 16′ 14.9″ E',
    '٢٥٫٢٠٤٨، ٥٥٫٢٧٠٨',
    '\u200E25.2048, 55.2708\u200F',
  ])('reads the coordinates %j', (input) => {
    expect(parsePosition(input)).toEqual({ coordinates: DUBAI });
  });

  it.each(['-34.6037, -58.3816', '−34.6037, −58.3816', '34.6037° S, 58.3816° W'])(
    'reads %s as south and west',
    (input) => {
      expect(parsePosition(input)).toEqual({ coordinates: { lat: -34.6037, lon: -58.3816 } });
    },
  );

  it.each([
    'https://www.google.com/maps/@25.2048,55.2708,17z',
    'https://maps.google.com/?q=25.2048,55.2708',
    'https://maps.google.com/maps?q=25.2048%2C55.2708&z=17&hl=en',
    'http://maps.google.com/maps?q=loc:25.2048,55.2708+(Home)',
    'https://www.google.com/maps/search/25.2048,+55.2708?entry=tts',
    "https://www.google.com/maps/place/25%C2%B012'17.3%22N+55%C2%B016'14.9%22E/@25.1,55.1,17z",
    'google.ae/maps?q=25.2048,55.2708',
    'https://maps.apple.com/?ll=25.2048,55.2708',
    'https://maps.apple.com/place?coordinate=25.2048%2C55.2708',
    'https://www.openstreetmap.org/#map=17/25.2048/55.2708',
    'https://waze.com/ul?ll=25.2048,55.2708&navigate=yes',
    'geo:25.2048,55.2708?z=17',
    'geo:0,0?q=25.2048,55.2708(Home)',
    'I am here: https://maps.google.com/?q=25.2048,55.2708. Ring the bell',
  ])('reads the link %s', (input) => {
    expect(parsePosition(input)).toEqual({ coordinates: DUBAI });
  });

  it.each([GOOGLE_PLACE_LINK, 'https://www.openstreetmap.org/?mlat=25.2048&mlon=55.2708#map=12/25.1/55.1'])(
    'prefers the pin to the centre of the view in %s',
    (input) => {
      expect(parsePosition(input)).toMatchObject({ coordinates: DUBAI });
    },
  );

  it.each([
    'https://www.google.com/maps/dir/25.1,55.1/25.2048,55.2708/@25.15,55.2,12z',
    'https://www.google.com/maps/dir/Salon/Mall/@25.15,55.2,12z/data=!4m14!2m2!1d55.1!2d25.1!1m5!2m2!1d55.2708!2d25.2048!3e0',
    'https://www.google.com/maps/dir/?api=1&origin=25.1,55.1&destination=25.2048,55.2708',
    'https://maps.apple.com/?saddr=25.1,55.1&daddr=25.2048,55.2708',
    'https://www.openstreetmap.org/directions?route=25.1%2C55.1%3B25.2048%2C55.2708#map=12/25.15/55.2',
  ])('reads the destination of the route %s', (input) => {
    expect(parsePosition(input)).toEqual({ coordinates: DUBAI });
  });

  it.each([GOOGLE_PLACE_LINK, 'https://maps.apple.com/?ll=25.2048,55.2708&q=Caf%C3%A9%20Bloom'])(
    'reads the name of the place in %s',
    (input) => {
      expect(parsePosition(input)).toMatchObject({ placeName: 'Café Bloom' });
    },
  );

  it.each([
    [' ', 'missing'],
    ['Marina Gate 2', 'unrecognized'],
    ['25,2048', 'unrecognized'],
    ['25.2048, 55.2708, 12.5', 'unrecognized'],
    ['https://[', 'unrecognized'],
    ['151.2093, -33.8688', 'outOfRange'],
    ['https://maps.app.goo.gl/Xk3pQ9', 'shortLink'],
    ['goo.gl/maps/Xk3pQ9', 'shortLink'],
    ['https://maps.apple/p/Xk3pQ9', 'shortLink'],
    ['https://maps.google.com/?q=Dubai+Mall', 'linkWithoutPosition'],
    ['https://www.google.com/maps/dir/Salon/Mall/@25.15,55.2,12z', 'linkWithoutPosition'],
    ['https://www.google.com/maps/place/Caf%C3%', 'linkWithoutPosition'],
  ] as const)('refuses %j as %s', (input, cause) => {
    expect(parsePosition(input)).toEqual({ errorMessage: POSITION_MESSAGES[cause] });
  });

  it.each([formatCoordinates, getMapsUrl])('reads the output of $name', (formatPosition) => {
    const coordinates = { lat: -25, lon: 55.2708 };

    expect(parsePosition(formatPosition(coordinates))).toEqual({ coordinates });
  });
});

it.each(['Villa 18, 24B Street', 'Flat 12/3, Al Wasl Rd.', '12, 34'])(
  'does not take the address %j for a position',
  (address) => {
    expect(isPositionText(address)).toBe(false);
  },
);
