// Prints the results of the [functionName, arguments] calls given as JSON. It is
// a separate process because a Jest test cannot change its own time zone.
import * as calendarDates from '../../../functions/contract/calendarDates.js';
import * as parkTime from '../../../functions/contract/parkTime.js';

const dateFunctions = {
  ...calendarDates,
  ...parkTime,
  roundTripLocalDate: date =>
    calendarDates.fromLocalDate(calendarDates.toLocalNoon(date)),
};

const results = JSON.parse(process.argv[2]).map(([name, callArguments]) =>
  dateFunctions[name](...callArguments),
);
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
console.log(JSON.stringify({ timeZone, results }));
