export const createInstallRepository = sendRequest => ({
  /** An empty `resortIds` deletes the server's record. */
  registerInstall: async (installId, resortIds) => {
    const { status } = await sendRequest({
      method: 'post',
      url: '/registerInstall',
      data: { installId, resortIds },
    });
    // A Wi-Fi login page answers 200.
    if (status !== 204) {
      throw new Error(
        `registerInstall returned status ${status}, expected 204`,
      );
    }
  },
});
