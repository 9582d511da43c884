import { buildBoldText, buildSection, buildStack } from '../pdf/blocks.js';

const PHOTOS_PER_ROW = 3;
const PHOTO_GAP = 10;
const SIGNATURE_SIZE = [220, 84];

/** Centers the whole photo in a 4:3 frame: cropping could hide the fault that it documents. */
function buildPhoto({ colors, contentWidth, formatInstant }, { image, createdAt }) {
  const frameWidth = (contentWidth - (PHOTOS_PER_ROW - 1) * PHOTO_GAP) / PHOTOS_PER_ROW;
  const frameHeight = (frameWidth * 3) / 4;
  const scale = Math.min(frameWidth / image.width, frameHeight / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    width: frameWidth,
    stack: [
      { canvas: [{ type: 'rect', x: 0, y: 0, w: frameWidth, h: frameHeight, color: colors.background }] },
      {
        image: image.dataUrl,
        width,
        relativePosition: { x: (frameWidth - width) / 2, y: -(frameHeight + height) / 2 },
      },
      { text: formatInstant(createdAt), style: 'caption', marginTop: 3 },
    ],
  };
}

function buildPhotoSection(theme, photos) {
  const rows = [];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    const columns = photos.slice(index, index + PHOTOS_PER_ROW).map((photo) => buildPhoto(theme, photo));
    rows.push([{ columns, columnGap: PHOTO_GAP, marginTop: 4 }]);
  }
  return buildSection(theme, { title: theme.t('report.photos'), widths: ['*'], rows, hasRowLines: false });
}

function buildFileListSection(theme, files) {
  return buildSection(theme, {
    title: theme.t('report.files'),
    widths: ['*', 84],
    rows: files.map(({ fileName, createdAt }) => [
      fileName ?? theme.t('terms:entity.attachment'),
      { text: theme.formatInstantDate(createdAt), style: 'secondary', alignment: 'right' },
    ]),
  });
}

function buildSignatureRow({ t, colors, formatInstant }, { image, signerName, createdAt }, laterChanges) {
  const signedAt = { text: t('report.signedAt', { time: formatInstant(createdAt) }), style: 'caption' };
  const warning = laterChanges && {
    text: t(`report.changedAfterSigning.${laterChanges}`),
    bold: true,
    color: colors.tones.warning.text,
    marginTop: 4,
  };
  return [
    image ? { image: image.dataUrl, fit: SIGNATURE_SIZE } : '',
    buildStack([buildBoldText(signerName), signedAt, warning], { alignment: 'right', verticalAlignment: 'middle' }),
  ];
}

function buildSignatureSection(theme, signatures, changesAfterSigning) {
  const getLaterChanges = (signature) => (signature === signatures.at(-1) ? changesAfterSigning : null);
  return buildSection(theme, {
    title: theme.t('report.signature'),
    widths: [SIGNATURE_SIZE[0], '*'],
    rows: signatures.map((signature) => buildSignatureRow(theme, signature, getLaterChanges(signature))),
  });
}

/** `photos` and `signatures` come from `loadImages`. A photo without an image is listed by name. */
export function buildFileSections(theme, { photos, documents, signatures, changesAfterSigning }) {
  const decodedPhotos = photos.filter((photo) => photo.image);
  const damagedPhotos = photos.filter((photo) => !photo.image);
  return [
    buildSignatureSection(theme, signatures, changesAfterSigning),
    buildPhotoSection(theme, decodedPhotos),
    buildFileListSection(theme, [...documents, ...damagedPhotos]),
  ];
}
