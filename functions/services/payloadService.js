import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

/** The tag is weak because the plain and the gzipped body share it. */
export const createEtag = json =>
  `W/"${createHash('sha256').update(json).digest('base64url')}"`;

/** Serializes a response body once, as { json, gzippedJson, etag }, for reuse. */
export const createPayload = body => {
  const json = Buffer.from(JSON.stringify(body));
  return { json, gzippedJson: gzipSync(json), etag: createEtag(json) };
};
