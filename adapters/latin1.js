// Below the engine's limit on the number of arguments in a call.
const CHUNK_SIZE = 8192;

/** Returns one character for each byte of the Uint8Array `bytes`. */
export const decodeLatin1 = bytes => {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE);
    chunks.push(String.fromCharCode.apply(null, chunk));
  }
  return chunks.join('');
};
