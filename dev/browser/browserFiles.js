const downloadBlob = (fileName, blob) => {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  });
  link.click();
  URL.revokeObjectURL(link.href);
};

const downloadText = ({ fileName, mimeType, text }) =>
  downloadBlob(fileName, new Blob([text], { type: mimeType }));

/** Downloads what a phone would send to its share sheet. */
export const sharing = {
  shareFile: async file => {
    downloadText(file);
    return 'shared';
  },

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
    downloadBlob(
      fileName,
      await new Promise(resolve => canvas.toBlob(resolve)),
    );
    return 'shared';
  },
};

export const files = {
  // A browser reads the user's file directly, so there are no copies.
  removeTemporaryFiles: async () => {},
  saveFile: async file => {
    downloadText(file);
    return true;
  },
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
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        });
      });
      input.click();
    }),
};
