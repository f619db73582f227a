import { decodeText } from '../../functions/contract/textDecoding';

const MAX_FILE_BYTES = 2 * 1024 * 1024;

const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** Returns { name, text }, { error } in the user's words, or null where the user cancels. */
export const pickTextFile = async () => {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  if (file.size > MAX_FILE_BYTES) {
    return { error: 'That file is over 2 MB. Split it and import each part.' };
  }
  try {
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { name: file.name, text: decodeText(bytes) };
  } catch (error) {
    return {
      error:
        error instanceof RangeError
          ? 'That file’s text can’t be read. Save it as CSV (UTF-8) and try again.'
          : 'That file couldn’t be opened. Choose it again.',
    };
  }
};
