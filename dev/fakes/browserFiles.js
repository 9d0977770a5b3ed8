function downloadFile({ fileName, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ sizeBytes: file.size, readText: () => file.text() });
    };
    input.click();
  });
}

/** Files are downloaded. The report opens in a tab, from which the browser can print it. */
export const browserFiles = {
  pickFile,
  shareFile: async (file) => downloadFile(file),
  shareText: async (text) =>
    downloadFile({ fileName: 'Dipwell-list.txt', mimeType: 'text/plain', text }),
  async sharePdf({ html }) {
    const reportWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    if (!reportWindow) throw new Error('The browser blocked the report window');
  },
};
