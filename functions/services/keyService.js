import { createHash, randomBytes } from 'node:crypto';
import * as v from 'valibot';
import {
  createListSchema,
  createTextSchema,
  IdSchema,
} from '../contract/fieldSchemas.js';
import { ApiError } from './ApiError.js';
import { parseInput } from './inputService.js';

const SECRET_BYTES = 32;
const ID_LENGTH = 12;

const GrantSchema = v.object({
  name: createTextSchema(60),
  role: v.picklist(['editor', 'feed'], 'Expected "editor" or "feed".'),
  resortIds: v.pipe(
    createListSchema(IdSchema, 50),
    v.nonEmpty('Expected at least one resort id.'),
  ),
});

// A secret has 256 random bits, so it needs neither a salt nor a slow hash.
const hashSecret = secret => createHash('sha256').update(secret).digest('hex');

const generateSecret = () => `gw_${randomBytes(SECRET_BYTES).toString('hex')}`;

export const assertOwnsResort = (key, resortId) => {
  if (!key.resortIds.includes(resortId)) {
    throw new ApiError(
      403,
      'resort_not_owned',
      `The key does not own the resort "${resortId}".`,
    );
  }
};

export const createKeyService = ({ keyRepository, clock }) => ({
  /** Stores a key for `grant`, { name, role, resortIds }. Only this result holds its `secret`. */
  async issueKey(grant, secret = generateSecret()) {
    const hash = hashSecret(secret);
    const key = {
      ...parseInput(GrantSchema, grant, 'invalid_grant'),
      id: hash.slice(0, ID_LENGTH),
      issuedAt: new Date(clock.now()).toISOString(),
    };
    await keyRepository.saveKey(hash, key);
    return { ...key, secret };
  },

  listKeys: () => keyRepository.listKeys(),

  async revokeKey(id) {
    const key = await keyRepository.revokeKey(
      id,
      new Date(clock.now()).toISOString(),
    );
    if (!key) {
      throw new Error(`No key has the id "${id}".`);
    }
    return key;
  },

  /** Returns the key of `secret`. It is never cached, so a revocation applies at once. */
  async authenticateKey(secret, allowedRoles) {
    const key = secret && (await keyRepository.readKey(hashSecret(secret)));
    if (!key || key.revokedAt) {
      throw new ApiError(
        401,
        'invalid_key',
        'The Authorization header has no key, or an unknown or revoked one.',
      );
    }
    if (!allowedRoles.includes(key.role)) {
      throw new ApiError(
        403,
        'role_not_allowed',
        `A key with the role "${key.role}" cannot use this route.`,
      );
    }
    return key;
  },
});
