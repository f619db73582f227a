// Illustrative data as known on 2027-01-08: US cents, adult, before tax.
import { mergeRecordSets } from '../contract/recordTypes.js';
import { DISNEY_EVENTS } from './disney/events.js';
import { DISNEY_PARKS, DISNEY_RESORT } from './disney/parks.js';
import { DISNEY_PASSES } from './disney/passes.js';
import { LEGOLAND_EVENTS } from './legoland/events.js';
import { LEGOLAND_PARKS, LEGOLAND_RESORT } from './legoland/parks.js';
import { LEGOLAND_PASSES } from './legoland/passes.js';
import { SEAWORLD_EVENTS } from './seaworld/events.js';
import { SEAWORLD_PARKS, SEAWORLD_RESORT } from './seaworld/parks.js';
import { SEAWORLD_PASSES } from './seaworld/passes.js';
import { UNIVERSAL_EVENTS } from './universal/events.js';
import { UNIVERSAL_PARKS, UNIVERSAL_RESORT } from './universal/parks.js';
import { UNIVERSAL_PASSES } from './universal/passes.js';
import { defineResort } from './recordBuilders.js';

/** The `changedBy` of a record that no editor has changed. */
export const STARTER_AUTHOR = 'Starter catalog';

export const buildStarterRecords = () =>
  mergeRecordSets([
    defineResort(DISNEY_RESORT, [
      ...DISNEY_PARKS,
      ...DISNEY_PASSES,
      ...DISNEY_EVENTS,
    ]),
    defineResort(UNIVERSAL_RESORT, [
      ...UNIVERSAL_PARKS,
      ...UNIVERSAL_PASSES,
      ...UNIVERSAL_EVENTS,
    ]),
    defineResort(SEAWORLD_RESORT, [
      ...SEAWORLD_PARKS,
      ...SEAWORLD_PASSES,
      ...SEAWORLD_EVENTS,
    ]),
    defineResort(LEGOLAND_RESORT, [
      ...LEGOLAND_PARKS,
      ...LEGOLAND_PASSES,
      ...LEGOLAND_EVENTS,
    ]),
  ]);
