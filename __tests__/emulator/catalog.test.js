import * as v from 'valibot';
import { CatalogResponseSchema } from '../../functions/contract/catalogSchemas';
import { fetchFromServer } from './support/testServer';

describe('GET catalog', () => {
  let response;
  let catalog;

  beforeAll(async () => {
    response = await fetchFromServer('catalog');
    catalog = await response.json();
  });

  it('returns the four resorts in order', () => {
    expect(catalog.resorts.map(({ id }) => id)).toEqual([
      'disney',
      'universal',
      'seaworld',
      'legoland',
    ]);
  });

  it('returns exactly the fields of the contract', () => {
    expect(catalog).toEqual(v.parse(CatalogResponseSchema, catalog));
  });

  it('gzips the body to at most 25 KB', () => {
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(
      parseInt(response.headers.get('Content-Length'), 10),
    ).toBeLessThanOrEqual(25000);
  });

  it('sends plain JSON to a client that does not accept gzip', async () => {
    const plainResponse = await fetchFromServer('catalog', {
      headers: { 'Accept-Encoding': 'identity' },
    });
    expect(plainResponse.headers.get('Content-Encoding')).toBeNull();
    expect(await plainResponse.json()).toEqual(catalog);
  });

  it('exposes the ETag to other origins', () => {
    expect(response.headers.get('Access-Control-Expose-Headers')).toBe('ETag');
  });

  it.each([
    [304, 'the current ETag', etag => etag],
    [304, 'a list with the current ETag', etag => `"other", ${etag}`],
    [200, 'another ETag', () => 'W/"other"'],
  ])('returns %i for %s', async (expectedStatus, _description, buildHeader) => {
    const { status } = await fetchFromServer('catalog', {
      headers: { 'If-None-Match': buildHeader(response.headers.get('ETag')) },
    });
    expect(status).toBe(expectedStatus);
  });
});
