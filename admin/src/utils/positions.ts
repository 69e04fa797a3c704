import { type Coordinates, coordinatesSchema, normalizeDigits } from '@amberlane/contracts';

export const POSITION_MESSAGES = {
  missing: 'Choose a recent address, paste a maps link or coordinates, or click the map.',
  unrecognized: 'Use a maps link, or coordinates like 25.2048, 55.2708.',
  outOfRange: 'Latitude comes first and is at most 90. Longitude is at most 180.',
  shortLink: 'A short link holds no position. Open it, then copy the long link from the address bar.',
  linkWithoutPosition:
    'This link holds no position. Open it, right-click the place and copy its coordinates.',
};

export type ParsedPosition = { coordinates: Coordinates; placeName?: string } | { errorMessage: string };

const LINK_PATTERN = /(?:https?:\/\/|geo:)\S+|\b(?:[a-z\d-]+\.)+[a-z]{2,}\/\S+/i;
const SHORT_LINK_PATTERN =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|osm\.org\/go)\//i;
const MAX_INPUT_LENGTH = 4000;

/** Parameters that name a place or destination, and those that can also be the centre of the view. */
const PLACE_PARAMETERS = ['destination', 'daddr', 'coordinate', 'q', 'query'];
const VIEW_PARAMETERS = ['ll', 'center'];

const DECIMAL = String.raw`([-+]?\d{1,3}[.,]\d+)°?`;
const DECIMAL_PAIR_PATTERN = new RegExp(String.raw`^${DECIMAL}[\s,;/]+${DECIMAL}$`);
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = String.raw`${NUMBER}\s*(?:[°º]\s*(?:${NUMBER}['′’]\s*)?(?:${NUMBER}(?:["″”]|'')\s*)?)?`;
const COMPASS_PAIR_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle([degrees, minutes, seconds, hemisphere = '']: string[]): number {
  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -angle : angle;
}

function parseCoordinates(input: string): Coordinates | undefined {
  const text = normalizeDigits(input)
    .replaceAll('\u066B', '.') // Arabic decimal separator
    .replaceAll('\u060C', ',') // Arabic comma
    .replaceAll('\u2212', '-') // Minus sign
    .replace(/\b(?:lat|latitude|lng|lon|long|longitude)\b\s*[:=]?|[()[\]\p{Cf}]/giu, '')
    .trim();

  const decimalMatch = DECIMAL_PAIR_PATTERN.exec(text);
  if (decimalMatch) return { lat: parseDecimal(decimalMatch[1]), lon: parseDecimal(decimalMatch[2]) };
  const compassMatch = COMPASS_PAIR_PATTERN.exec(text);
  if (!compassMatch) return undefined;
  return { lat: parseAngle(compassMatch.slice(1, 5)), lon: parseAngle(compassMatch.slice(5)) };
}

/** Unlike decodeURIComponent, this reads "+" as a space and accepts a truncated escape sequence. */
function decodePathSegment(segment: string): string {
  return new URLSearchParams(`segment=${segment.replaceAll('&', '%26')}`).get('segment') ?? '';
}

/** Returns the last match of `pattern`, whose groups are `lat` and `lon`, as "lat,lon". */
function findLastPair(text: string, pattern: RegExp): string {
  const groups = [...text.matchAll(pattern)].at(-1)?.groups;
  return groups ? `${groups.lat},${groups.lon}` : '';
}

/** Lists the parts of a link that can hold coordinates. A pin precedes the centre of the view. */
function listCandidates({ href, pathname, searchParams }: URL): string[] {
  const getParameter = (name: string): string =>
    searchParams.get(name)?.replace(/^loc:|\s*\(.*\)$/g, '') ?? '';
  const lastPlaceSegment = pathname.split('/').findLast((segment) => !/^(?:@|data=|$)/.test(segment)) ?? '';
  const pins = [
    findLastPair(href, /!3d(?<lat>-?[\d.]+)!4d(?<lon>-?[\d.]+)/g), // Google place
    `${getParameter('mlat')},${getParameter('mlon')}`, // OpenStreetMap marker
    ...PLACE_PARAMETERS.map(getParameter),
    findLastPair(href, /^geo:(?<lat>-?[\d.]+),(?<lon>-?[\d.]+)/g),
    decodePathSegment(lastPlaceSegment),
  ];

  // The view of a route is centred between its stops, so only the destination is usable.
  if (/\/dir(?:ections)?\b/.test(pathname)) {
    return [
      ...pins,
      findLastPair(href, /!1d(?<lon>-?[\d.]+)!2d(?<lat>-?[\d.]+)/g), // Google
      findLastPair(getParameter('route'), /;(?<lat>-?[\d.]+),(?<lon>-?[\d.]+)/g), // OpenStreetMap
    ];
  }
  return [
    ...pins,
    ...VIEW_PARAMETERS.map(getParameter),
    findLastPair(href, /\/@(?<lat>-?[\d.]+),(?<lon>-?[\d.]+)/g), // Google
    findLastPair(href, /#map=[\d.]+\/(?<lat>-?[\d.]+)\/(?<lon>-?[\d.]+)/g), // OpenStreetMap
  ];
}

function findPlaceName({ pathname, searchParams }: URL): string | undefined {
  const names = [
    decodePathSegment(/\/place\/([^/@]+)/.exec(pathname)?.[1] ?? ''),
    ...['name', 'address', 'q'].map((name) => searchParams.get(name) ?? ''),
  ];
  return names.find((name) => name !== '' && !/\d\.\d{3}|°/.test(name));
}

function parseLink(link: string): ParsedPosition {
  if (SHORT_LINK_PATTERN.test(link)) return { errorMessage: POSITION_MESSAGES.shortLink };
  const absoluteLink = /^(?:https?|geo):/i.test(link) ? link : `https://${link}`;
  if (!URL.canParse(absoluteLink)) return { errorMessage: POSITION_MESSAGES.unrecognized };

  const url = new URL(absoluteLink);
  const coordinates = listCandidates(url).map(parseCoordinates).find(Boolean);
  return coordinates
    ? { coordinates, placeName: findPlaceName(url) }
    : { errorMessage: POSITION_MESSAGES.linkWithoutPosition };
}

function parseText(text: string): ParsedPosition {
  // A link inside a chat message can be followed by the sentence's punctuation.
  const link = LINK_PATTERN.exec(text)?.[0].replace(/[.,!?]+$/, '');
  if (link) return parseLink(link);
  const coordinates = parseCoordinates(text);
  return coordinates ? { coordinates } : { errorMessage: POSITION_MESSAGES.unrecognized };
}

/** Reads coordinates, or a Google, Apple, OpenStreetMap or Waze link, without a network request. */
export function parsePosition(input: string): ParsedPosition {
  if (input.trim() === '') return { errorMessage: POSITION_MESSAGES.missing };
  if (input.length > MAX_INPUT_LENGTH) return { errorMessage: POSITION_MESSAGES.unrecognized };

  const position = parseText(input);
  const isOutOfRange =
    'coordinates' in position && !coordinatesSchema.safeParse(position.coordinates).success;
  return isOutOfRange ? { errorMessage: POSITION_MESSAGES.outOfRange } : position;
}

/** True for coordinates and for any link, including one that holds no position. */
export function isPositionText(input: string): boolean {
  return (
    input.length <= MAX_INPUT_LENGTH && (LINK_PATTERN.test(input) || parseCoordinates(input) !== undefined)
  );
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

export function getMapsUrl({ lat, lon }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lon.toFixed(6)}`;
}
