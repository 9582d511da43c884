export const browserSharing = {
  async shareFile(uri, { fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  copyText: (text) => navigator.clipboard.writeText(text),
};
