import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

/** Serializes a response body once, as { json, gzippedJson, etag }, for reuse. */
export const createPayload = body => {
  const json = Buffer.from(JSON.stringify(body));
  const digest = createHash('sha256').update(json).digest('base64url');
  // The tag is weak because both encodings share it.
  return { json, gzippedJson: gzipSync(json), etag: `W/"${digest}"` };
};
