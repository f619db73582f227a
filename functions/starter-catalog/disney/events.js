import { defineEvent } from '../recordBuilders.js';

export const DISNEY_EVENTS = [
  defineEvent({
    id: 'festival-of-the-arts',
    name: 'Festival of the Arts',
    kind: 'seasonal',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-01-16..2026-02-23'],
      2027: ['2027-01-15..2027-02-22'],
    },
  }),
  defineEvent({
    id: 'flower-and-garden',
    name: 'Flower & Garden Festival',
    kind: 'seasonal',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-03-04..2026-06-01'],
      2027: ['2027-03-03..2027-05-31'],
    },
    confirmedYears: [2026],
  }),
  defineEvent({
    id: 'epcot-food-and-wine',
    name: 'EPCOT Food & Wine Festival',
    kind: 'food',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-08-27..2026-11-21'],
      2027: ['2027-08-26..2027-11-20'],
    },
    confirmedYears: [2026],
  }),
  defineEvent({
    id: 'festival-of-the-holidays',
    name: 'Festival of the Holidays',
    kind: 'seasonal',
    parkIds: ['epcot'],
    seasons: {
      2026: ['2026-11-27..2026-12-30'],
      2027: ['2027-11-26..2027-12-30'],
    },
  }),

  // The parties run on select nights, of which only the first and last are known.
  defineEvent({
    id: 'not-so-scary',
    name: 'Not-So-Scary Halloween Party',
    kind: 'seasonal',
    parkIds: ['magic-kingdom'],
    separateTicket: true,
    open: '19:00',
    close: '00:00',
    seasons: {
      2026: ['2026-08-07', '2026-10-31'],
      2027: ['2027-08-06', '2027-10-31'],
    },
  }),
  defineEvent({
    id: 'very-merry',
    name: 'Very Merry Christmas Party',
    kind: 'seasonal',
    parkIds: ['magic-kingdom'],
    separateTicket: true,
    seasons: {
      2026: ['2026-11-08', '2026-12-22'],
      2027: ['2027-11-07', '2027-12-21'],
    },
  }),
  defineEvent({
    id: 'jollywood-nights',
    name: 'Jollywood Nights',
    kind: 'seasonal',
    parkIds: ['hollywood-studios'],
    separateTicket: true,
    seasons: {
      2026: ['2026-11-07', '2027-01-05'],
      2027: ['2027-11-06', '2028-01-04'],
    },
  }),
];
