/**
 * Drops the second click of a double click where the first one put another control
 * under the pointer, such as a dialog's closing time, which would be published.
 */
export const installDoubleClickGuard = () => {
  let firstControl = null;
  window.addEventListener(
    'click',
    event => {
      const control = event.target.closest('[role]');
      if (event.detail <= 1) {
        firstControl = control;
      } else if (control !== firstControl) {
        event.preventDefault();
        event.stopPropagation();
      }
    },
    { capture: true },
  );
};
