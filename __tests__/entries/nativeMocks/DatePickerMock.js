import { advanceTime } from '../appLifecycle';

/** Android's date dialog. On iOS the picker is a view, and takes a `valueChange` event. */
export class DatePickerMock {
  /** { options, resolve } while the dialog is open. */
  dialog = null;

  /** `date` is `YYYY-MM-DD`. The dialog keeps its value's time of day. */
  async chooseDate(date) {
    const [year, month, day] = date.split('-').map(Number);
    const localDate = new Date(this.dialog.options.value);
    localDate.setFullYear(year, month - 1, day);
    await this.closeDialog({
      action: 'dateSetAction',
      timestamp: localDate.getTime(),
      utcOffset: -localDate.getTimezoneOffset(),
    });
  }

  async cancelDialog() {
    await this.closeDialog({ action: 'dismissedAction' });
  }

  async closeDialog(result) {
    this.dialog.resolve(result);
    this.dialog = null;
    await advanceTime();
  }

  createModules() {
    return {
      RNCDatePicker: {
        open: options =>
          new Promise(resolve => {
            this.dialog = { options, resolve };
          }),
      },
      // Required on import, and never called.
      RNCMaterialDatePicker: {},
      RNCMaterialTimePicker: {},
      RNCTimePicker: {},
    };
  }
}
