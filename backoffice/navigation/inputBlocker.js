/** Runs `task` while the page accepts no input, which a form's save would otherwise drop. */
export const runWithInputBlocked = async task => {
  const { body, activeElement } = document;
  body.inert = true;
  try {
    return await task();
  } finally {
    body.inert = false;
    activeElement.focus({ preventScroll: true });
  }
};
