import * as v from 'valibot';
import {
  CROWD_WORDS,
  ParkDaysResponseSchema,
} from '../../functions/contract/catalogSchemas';
import { getFreshCrowd } from '../../functions/contract/parkDays';
import { fetchFromServer, readError } from './support/testServer';

const fetchParkDays = async query => {
  const response = await fetchFromServer(`parkDays?${query}`);
  return v.parse(ParkDaysResponseSchema, await response.json()).parkDays;
};

describe('GET parkDays', () => {
  it('returns 366 days of all 17 parks', async () => {
    expect(await fetchParkDays('date=2030-01-01&days=366')).toHaveLength(
      366 * 17,
    );
  });

  it('gives every day of the coming year an outlook, in all three words', async () => {
    const parkDays = await fetchParkDays('parkIds=magic-kingdom&days=366');
    expect(new Set(parkDays.map(({ outlook }) => outlook))).toEqual(
      new Set(CROWD_WORDS),
    );
  });

  it('gzips a year of all parks to at most 30 KB', async () => {
    const { headers } = await fetchFromServer('parkDays?days=366');
    expect(parseInt(headers.get('Content-Length'), 10)).toBeLessThanOrEqual(
      30000,
    );
  });

  it('gzips the body', async () => {
    const { headers } = await fetchFromServer('parkDays');
    expect(headers.get('Content-Encoding')).toBe('gzip');
  });

  it('returns the sample early close today', async () => {
    expect(await fetchParkDays('parkIds=islands-of-adventure')).toMatchObject([
      { close: '17:00', usualClose: '20:00', earlyClose: true },
    ]);
  });

  it('returns a fresh crowd word for exactly the open parks', async () => {
    const parkDays = await fetchParkDays('');
    expect(
      parkDays.filter(parkDay => getFreshCrowd(parkDay, Date.now())),
    ).toEqual(parkDays.filter(({ closed }) => !closed));
  });

  it('reopens Volcano Bay after its closure', async () => {
    const parkDays = await fetchParkDays(
      'parkIds=volcano-bay&date=2027-03-31&days=2',
    );
    expect(parkDays.map(({ closed }) => closed)).toEqual([true, false]);
  });

  it.each([
    ['date=2027-02-30', 400, 'invalid_query', 'date'],
    ['date=2027-01-01&date=2027-01-02', 400, 'invalid_query', 'date'],
    ['days=0', 400, 'invalid_query', 'days'],
    ['days=367', 400, 'invalid_query', 'days'],
    ['days=1.5', 400, 'invalid_query', 'days'],
    ['date=2099-12-31&days=2', 400, 'invalid_query', '2099-12-31'],
    ['parkIds=epcot,atlantis', 404, 'unknown_park', 'atlantis'],
    ['parkIds=constructor', 404, 'unknown_park', 'constructor'],
  ])('refuses %s with %i %s', async (query, status, code, cause) => {
    const error = await readError(await fetchFromServer(`parkDays?${query}`));
    expect(error).toEqual({
      status,
      code,
      message: expect.stringContaining(cause),
    });
  });
});
