async function saveFile(uri, { fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const browserSharing = {
  shareFile: saveFile,
  openFile: saveFile,
  copyText: (text) => navigator.clipboard.writeText(text),
};
