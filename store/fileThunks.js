import { getParkDate } from '../functions/contract/parkTime';
import { rejectWithMessage, RuleError } from '../services/records/ruleError';
import { pickedFileChanged } from './transientSlice';

const MAX_FILE_MEGABYTES = 30;
const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

/** Resolves false where the user cancels the share sheet. */
export const shareText =
  (name, extension, text) =>
  (_dispatch, _getState, { clock, sharing }) =>
    sharing
      .shareFile({
        fileName: `gateworth-${name}-${getParkDate(clock.now())}.${extension}`,
        mimeType: MIME_TYPES[extension],
        text,
      })
      .catch(rejectWithMessage('The file couldn’t be shared. Try again.'));

/** `image` is { fileName, width, height }, in pixels. */
export const shareImage =
  (viewRef, image) =>
  (_dispatch, _getState, { sharing }) =>
    sharing
      .shareView(viewRef, image)
      .catch(rejectWithMessage('The card couldn’t be shared. Try again.'));

/** Puts `parseText`'s result in the state. Resolves false where the user cancels the picker. */
export const pickAndParseFile =
  parseText =>
  async (dispatch, _getState, { files }) => {
    const file = await files
      .pickFile()
      .catch(
        rejectWithMessage(
          'That file couldn’t be opened. Save it to this phone and try again.',
        ),
      );
    if (!file) {
      return false;
    }
    if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
      throw new RuleError(
        `This file is too large. The limit is ${MAX_FILE_MEGABYTES} MB.`,
      );
    }
    const text = await file
      .readText()
      .catch(
        rejectWithMessage(
          'That file couldn’t be read as text. If it is a spreadsheet, save it as CSV (UTF-8).',
        ),
      );
    // Immer does not traverse a frozen object.
    dispatch(
      pickedFileChanged(
        Object.freeze({ fileName: file.name, ...parseText(text) }),
      ),
    );
    return true;
  };
