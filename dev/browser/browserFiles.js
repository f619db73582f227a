const downloadBlob = (fileName, blob) => {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  });
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
};

/** Downloads what a phone would send to its share sheet. */
export const sharing = {
  shareFile: async ({ fileName, mimeType, text }) =>
    downloadBlob(fileName, new Blob([text], { type: mimeType })),

  // view-shot's browser build wraps this library too, but it enlarges a screen-sized capture.
  shareView: async (viewRef, { fileName, width }) => {
    const { default: renderToCanvas } = await import('html2canvas-pro');
    const canvas = await renderToCanvas(viewRef.current, {
      scale: width / viewRef.current.offsetWidth,
      logging: false,
      onclone: (_document, element) => {
        element.parentElement.style.transform = 'none';
      },
    });
    return downloadBlob(
      fileName,
      await new Promise(resolve => canvas.toBlob(resolve)),
    );
  },
};

export const files = {
  // A browser reads the user's file directly, so there are no copies.
  removeTemporaryFiles: async () => {},
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({
          name: file.name,
          size: file.size,
          readText: () => file.text(),
        });
      });
      input.click();
    }),
};
