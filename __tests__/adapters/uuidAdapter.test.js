import { createUuid } from '../../adapters/uuidAdapter';

test.each([
  [0x00, '00000000-0000-4000-8000-000000000000'],
  [0xff, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])(
  'formats secure random bytes of %i as a version 4 UUID',
  (byte, expected) => {
    jest
      .spyOn(crypto, 'getRandomValues')
      .mockImplementation(bytes => bytes.fill(byte));
    expect(createUuid()).toBe(expected);
  },
);
