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
    return { name: file.name, text: await file.text() };
  } catch {
    return { error: 'That file couldn’t be opened. Choose it again.' };
  }
};
