import {
  EXPOSURE_MODES,
  FLASHES,
  LEVELS,
  LIGHTS,
  METERING,
  PROGRAMS,
  SCENES,
  WHITE_BALANCES,
} from './values/camera-settings';
import {
  DATE,
  DAY,
  decimal,
  FIXED,
  HEADING,
  LOCATION,
  LONG,
  LONGEST,
  oneOf,
  POSITION,
  SECONDS,
  SHORT,
  whole,
  type ValueType,
} from './values/types';

/** A fact that gives away one of these goes when that one is removed. */
export type PrivateFact = 'location' | 'date';
export type Fact = [label: string, type: ValueType, ...givesAway: PrivateFact[]];

/** Always on screen, in this order. */
export const MAIN_FACTS = {
  location: ['Location', LOCATION],
  place: ['Place', SHORT, 'location'],
  city: ['City', SHORT, 'location'],
  state: ['State or province', SHORT, 'location'],
  country: ['Country', SHORT, 'location'],
  date: ['Date', DATE],
  title: ['Title', SHORT],
  artist: ['Artist', SHORT],
  album: ['Album', SHORT],
  cover: ['Cover art', FIXED],
  chapters: ['Chapters', FIXED],
  // Drones and dashcams write their position as subtitles.
  subtitles: ['Subtitles', FIXED, 'location'],
  motionClip: ['Motion clip', FIXED],
  description: ['Description', LONG],
  comment: ['Comment', LONG],
  make: ['Camera make', SHORT],
  model: ['Camera model', SHORT],
} satisfies Record<string, Fact>;

/** Folded away until asked for. */
export const OTHER_FACTS = {
  landmark: ['Landmark', SHORT, 'location'],
  countryCode: ['Country code', SHORT, 'location'],
  altitude: ['Altitude (m)', decimal(-12000, 100000, 35.2, 'm'), 'location'],
  direction: ['Direction (°)', HEADING, 'location'],
  speed: ['Speed (km/h)', decimal(0, 50000, 4.5, 'km/h'), 'location'],
  accuracy: ['Location accuracy (m)', decimal(0, 100000, 5, 'm'), 'location'],
  gpsTime: ['GPS time', DAY, 'location', 'date'],
  digitized: ['Date digitised', DAY, 'date'],
  modified: ['Date modified', DAY, 'date'],

  albumArtist: ['Album artist', SHORT],
  composer: ['Composer', SHORT],
  genre: ['Genre', SHORT],
  track: ['Track', POSITION],
  disc: ['Disc', POSITION],
  compilation: ['Compilation (1 for yes)', whole(0, 1)],
  grouping: ['Grouping', SHORT],
  bpm: ['Beats per minute', decimal(1, 1000, 120, 'bpm')],
  publisher: ['Publisher', SHORT],
  isrc: ['ISRC', SHORT],
  encodedBy: ['Encoded by', SHORT],
  lyrics: ['Lyrics', LONGEST],

  keywords: ['Keywords', LONG],
  keywordPaths: ['Nested keywords', LONG],
  people: ['People', SHORT],
  rating: ['Rating', whole(-1, 5, 'stars?')],
  label: ['Colour label', SHORT],
  headline: ['Headline', SHORT],
  altText: ['Alt text', SHORT],
  event: ['Event', SHORT],
  instructions: ['Instructions', SHORT],
  copyright: ['Copyright', SHORT],
  usageTerms: ['Usage terms', SHORT],
  licenceUrl: ['Licence link', SHORT],
  credit: ['Credit', SHORT],
  source: ['Source', SHORT],
  sourceType: ['Digital source type', SHORT],
  artistRole: ['Artist’s job title', SHORT],
  artistEmail: ['Artist’s email', SHORT],
  artistPhone: ['Artist’s phone', SHORT],
  artistUrl: ['Artist’s website', SHORT],
  artistAddress: ['Artist’s address', SHORT],
  artistCity: ['Artist’s city', SHORT],
  artistRegion: ['Artist’s region', SHORT],
  artistPostcode: ['Artist’s postcode', SHORT],
  artistCountry: ['Artist’s country', SHORT],

  owner: ['Camera owner', SHORT],
  serial: ['Camera serial number', SHORT],
  imageId: ['Image ID', SHORT],
  software: ['Software', SHORT],
  lensMake: ['Lens make', SHORT],
  lens: ['Lens', SHORT],
  lensSerial: ['Lens serial number', SHORT],
  exposureTime: ['Exposure (s)', SECONDS],
  fNumber: ['F-number', decimal(0.1, 1000, 1.8, 'f/?')],
  iso: ['ISO', whole(1, 65535, 'iso')],
  focalLength: ['Focal length (mm)', decimal(0.1, 65535, 4.25, 'mm')],
  focalLength35: ['35 mm equivalent (mm)', whole(1, 65535, 'mm')],
  exposureBias: ['Exposure compensation (EV)', decimal(-99, 99, -0.7, 'ev')],
  brightness: ['Brightness (EV)', decimal(-99, 99, 2.2, 'ev')],
  distance: ['Subject distance (m)', decimal(0.001, 100000, 2.5, 'm')],
  zoom: ['Digital zoom', decimal(0.1, 1000, 2, '[x×]')],
  program: ['Exposure program', oneOf(PROGRAMS)],
  exposureMode: ['Exposure mode', oneOf(EXPOSURE_MODES)],
  metering: ['Metering', oneOf(METERING)],
  flash: ['Flash', oneOf(FLASHES, 'Enter Fired or Not fired.')],
  whiteBalance: ['White balance', oneOf(WHITE_BALANCES)],
  light: ['Light source', oneOf(LIGHTS)],
  scene: ['Scene', oneOf(SCENES)],
  contrast: ['Contrast', oneOf(LEVELS)],
  saturation: ['Saturation', oneOf(LEVELS)],
  sharpness: ['Sharpness', oneOf(LEVELS)],
  dpi: ['Print resolution (dpi)', whole(2, 65535, '[dp]pi')],
  panorama: ['360° view', FIXED],
  monitor: ['Monitor in the colour profile', FIXED],
  extraPictures: ['Depth maps and other layers', FIXED],
  makerNotes: ['Maker notes', FIXED],
  otherFields: ['Other fields', FIXED],
} satisfies Record<string, Fact>;

/** Any other key is a custom tag, under the name that its file gave it. */
export type TagKey = keyof typeof MAIN_FACTS | keyof typeof OTHER_FACTS;

const group = (...keys: TagKey[]): ReadonlySet<string> => new Set(keys);

export const DEVICE_ROWS = group('make', 'model', 'owner', 'serial', 'lensMake', 'lens', 'lensSerial');
/** A receiver records these beside a position, but they don't tell it. */
export const GPS_READINGS = group('altitude', 'direction', 'speed', 'accuracy', 'gpsTime');
/** Nothing reads what is inside these, so each can hold a place, a date or a device. */
export const UNREAD_ROWS = group('motionClip', 'makerNotes', 'otherFields');
/** Parts of a picture's file that can be copied, but not written afresh. */
export const COPIED_ROWS = group('motionClip', 'makerNotes', 'otherFields', 'extraPictures');
