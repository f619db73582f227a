import { getParkDate } from '../functions/contract/parkTime';
import { rejectWithMessage, RuleError } from '../services/records/ruleError';
import { pickedFileChanged } from './transientSlice';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

const createTextFile = (clock, { name, extension, text }) => ({
  fileName: `gateworth-${name}-${getParkDate(clock.now())}.${extension}`,
  mimeType: MIME_TYPES[extension],
  text,
});

/** `content` is { name, extension, text }. Resolves true only where the file was saved. */
export const saveTextFile =
  content =>
  (_dispatch, _getState, { clock, files }) =>
    files
      .saveFile(createTextFile(clock, content))
      .catch(rejectWithMessage('The file couldn’t be saved. Try again.'));

/** Resolves 'shared', 'cancelled' or, where Android cannot tell, 'unknown'. */
export const shareTextFile =
  content =>
  (_dispatch, _getState, { clock, sharing }) =>
    sharing
      .shareFile(createTextFile(clock, content))
      .catch(rejectWithMessage('The file couldn’t be shared. Try again.'));

/** `image` is { fileName, width, height }, in pixels. */
export const shareImage =
  (viewRef, image) =>
  (_dispatch, _getState, { sharing }) =>
    sharing
      .shareView(viewRef, image)
      .catch(rejectWithMessage('The card couldn’t be shared. Try again.'));

/** Holds a parsed file in the state for its preview screen. Frozen, so that Immer does not traverse it. */
export const holdParsedFile = content =>
  pickedFileChanged(Object.freeze(content));

/** Resolves { name, size, readText, readBytes }, or null where the user cancels the picker. */
export const pickFile =
  maxMegabytes =>
  async (_dispatch, _getState, { files }) => {
    const rejectAsUnreadable = rejectWithMessage(
      'That file couldn’t be opened. Save it to this phone and try again.',
    );
    const file = await files.pickFile().catch(rejectAsUnreadable);
    if (file?.size > maxMegabytes * 1024 * 1024) {
      throw new RuleError(
        `This file is too large. The limit is ${maxMegabytes} MB.`,
      );
    }
    return (
      file && {
        ...file,
        readText: () => file.readText().catch(rejectAsUnreadable),
        readBytes: () => file.readBytes().catch(rejectAsUnreadable),
      }
    );
  };
