// Each record's fields, in form order. `kind` is a key of FIELD_KINDS. `options` is a fixed
// list; `source` is the record type to choose from. `isFixed` fields are set only when adding.
// A field with `shownWhen` exists only while the field of that `name` has that `value`.
import { eventKindStyles } from '../../theme';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../../utils/dateFormats';

export const PERK_CATEGORY_LABELS = {
  parking: 'Parking',
  dining: 'Dining',
  merch: 'Merchandise',
  guest: 'Guest tickets',
  monthly: 'Monthly reward',
  offer: 'Limited-time offer',
};
const PERK_PERIOD_LABELS = {
  none: 'Never',
  month: 'Every month',
  year: 'Every year',
};

const toOptions = labels =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const defineField = (name, kind, label, details) => ({
  name,
  kind,
  label,
  ...details,
});

const NAME = defineField('name', 'text', 'Name');
const RESORT = defineField('resortId', 'select', 'Resort', {
  source: 'resorts',
});
const PARKS = defineField('parkIds', 'checkboxes', 'Parks', {
  source: 'parks',
});
const POSITION_LABELS = { lat: 'Latitude', lon: 'Longitude' };
const GEOFENCE_LABELS = {
  lat: 'Center latitude',
  lon: 'Center longitude',
  radiusM: 'Radius in meters',
};
const SPECIAL_HOURS = {
  hint: 'Leave blank for the usual time.',
  shownWhen: { name: 'closed', value: false },
};

export const RECORD_FIELDS = {
  resorts: [
    NAME,
    defineField('parkingCents', 'money', 'Parking price', {
      hint: 'One day of standard parking without a pass.',
    }),
    defineField('hopCents', 'money', 'Park hopper add-on', {
      hint: 'Leave blank if the resort sells none.',
    }),
    defineField('geofence', 'numberGroup', 'Location', {
      partLabels: GEOFENCE_LABELS,
      hint: 'Inside this circle, passholders are reminded to log a visit.',
    }),
  ],
  parks: [
    RESORT,
    NAME,
    defineField('aliases', 'names', 'Other names', {
      hint: 'Separated by commas. Imports match on these.',
    }),
    defineField('gatePriceCents', 'money', 'One-day ticket price'),
    defineField('parkingCents', 'money', 'Own parking price', {
      hint: 'Leave blank for the resort’s price. Enter 0 if parking is free.',
    }),
    defineField('isWaterPark', 'flag', 'Water park'),
    defineField('usualHours', 'weeklyHours', 'Usual hours'),
    defineField('closedMonths', 'chips', 'Closed every year in', {
      options: MONTH_NAMES.map((label, index) => ({ value: index + 1, label })),
    }),
    defineField('monthLevels', 'numberList', 'Crowds by month', {
      partLabels: MONTH_NAMES,
      hint: 'From 0 (this park at its quietest) to 100 (its busiest). Fill in all or none.',
    }),
    defineField('weekdayLevels', 'numberList', 'Crowds by weekday', {
      partLabels: WEEKDAY_NAMES,
      hint: 'On the same scale. Leave blank if the days are alike.',
    }),
    defineField('levelsCredit', 'text', 'Source of the crowd levels', {
      hint: 'Optional. The app credits it with the outlook.',
    }),
    defineField('position', 'numberGroup', 'Position', {
      partLabels: POSITION_LABELS,
      hint: 'Optional. Where the park is within its resort.',
    }),
    defineField('geofence', 'numberGroup', 'Own location', {
      partLabels: GEOFENCE_LABELS,
      hint: 'A circle for visit reminders, only for a park far from the rest of its resort.',
    }),
  ],
  tiers: [
    RESORT,
    NAME,
    defineField('listPriceCents', 'money', 'Price'),
    defineField('residentPriceCents', 'money', 'Florida resident price', {
      hint: 'Leave blank if it is the same.',
    }),
    defineField('residentOnly', 'flag', 'Florida residents only'),
    PARKS,
    defineField('perkIds', 'checkboxes', 'Perks', { source: 'perks' }),
    defineField('eventId', 'select', 'Event pass for', {
      source: 'events',
      emptyLabel: 'No event: an annual pass',
    }),
    defineField('entryNote', 'text', 'Entry note', {
      hint: 'Optional, such as “Reservation needed”.',
    }),
    defineField('endsWithCalendarYear', 'flag', 'Ends on December 31'),
    defineField('featured', 'flag', 'List first in the app'),
  ],
  perks: [
    RESORT,
    defineField('title', 'text', 'Title'),
    defineField('category', 'select', 'Category', {
      options: toOptions(PERK_CATEGORY_LABELS),
    }),
    defineField('defaultSavingCents', 'money', 'Usual saving'),
    defineField('percentOff', 'number', 'Percent off', {
      hint: 'The share of a bill, or of the parking price: 100 for free parking.',
    }),
    defineField(
      'startsAfterFirstVisit',
      'flag',
      'Starts after the first visit',
      {
        shownWhen: { name: 'category', value: 'parking' },
      },
    ),
    defineField('usesPerPeriod', 'number', 'Number of uses', {
      hint: 'Leave blank for unlimited.',
    }),
    defineField('period', 'select', 'Uses refill', {
      options: toOptions(PERK_PERIOD_LABELS),
      defaultValue: 'none',
    }),
    defineField('validFrom', 'date', 'First day', { hint: 'Optional.' }),
    defineField('validTo', 'date', 'Last day', { hint: 'Optional.' }),
    // Stored in each tier's perkIds.
    defineField('tierIds', 'checkboxes', 'Tiers that include it', {
      source: 'tiers',
    }),
  ],
  events: [
    RESORT,
    NAME,
    defineField('kind', 'select', 'Kind', {
      options: Object.entries(eventKindStyles).map(([value, { label }]) => ({
        value,
        label,
      })),
    }),
    PARKS,
    defineField('dates', 'dates', 'Dates'),
    defineField('provisional', 'flag', 'Dates to be confirmed'),
    defineField('partialDates', 'flag', 'Only some dates are known'),
    defineField('open', 'time', 'Starts', {
      hint: 'Only if it has its own hours.',
    }),
    defineField('close', 'time', 'Ends'),
    defineField('separateTicket', 'flag', 'Needs its own ticket'),
    defineField('nightPriceCents', 'money', 'One-night ticket price', {
      hint: 'What a night on an event pass is worth.',
    }),
  ],
  houses: [
    defineField('eventId', 'select', 'Event', {
      source: 'events',
      isOffered: ({ kind }) => kind === 'halloween',
    }),
    NAME,
  ],
  hoursExceptions: [
    defineField('parkId', 'select', 'Park', { source: 'parks', isFixed: true }),
    defineField('date', 'date', 'Date', { isFixed: true }),
    defineField('closed', 'flag', 'Closed all day'),
    defineField('open', 'time', 'Opens', SPECIAL_HOURS),
    defineField('close', 'time', 'Closes', SPECIAL_HOURS),
  ],
};
