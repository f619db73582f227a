import { buildScaledCatalog } from '../../dev/bench/server/scaledCatalog.mjs';

describe('buildScaledCatalog', () => {
  const catalog = buildScaledCatalog(10);

  it('has ten times as many distinct tiers', () => {
    const tierIds = new Set(catalog.tiers.map(({ id }) => id));
    expect(tierIds.size).toBe(buildScaledCatalog(1).tiers.length * 10);
  });

  it('points a copied record to records of the same copy', () => {
    expect(catalog.tiers.at(-1)).toMatchObject({
      resortId: catalog.resorts.at(-1).id,
      parkIds: [catalog.parks.at(-1).id],
    });
  });
});
