import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { buildStrokePath, getStrokeBounds } from './strokes.js';

const SIGNATURE_MARGIN = 12;
const SIGNATURE_PIXEL_RATIO = 3;
const JPEG_QUALITY = 85;

function drawStroke(canvas, { color, width, points }) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(Skia.Path.MakeFromSVGString(buildStrokePath(points)), paint);
}

function encodeSurface(surface, format, quality) {
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(format, quality);
  image.dispose();
  surface.dispose();
  return bytes;
}

/** Returns the bytes of a PNG of `strokes` on white, cropped to them. */
export function encodeSignature(strokes) {
  const { x, y, width, height } = getStrokeBounds(strokes, SIGNATURE_MARGIN);
  const toPixels = (length) => Math.ceil(length * SIGNATURE_PIXEL_RATIO);
  const surface = Skia.Surface.Make(toPixels(width), toPixels(height));
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.scale(SIGNATURE_PIXEL_RATIO, SIGNATURE_PIXEL_RATIO);
  canvas.translate(-x, -y);
  for (const stroke of strokes) drawStroke(canvas, stroke);
  return encodeSurface(surface, ImageFormat.PNG, 100);
}

/** Returns the bytes of a JPEG of the Skia `image` under `strokes`, whose coordinates are its pixels. */
export function encodeAnnotatedPhoto(image, strokes) {
  const surface = Skia.Surface.Make(image.width(), image.height());
  const canvas = surface.getCanvas();
  canvas.drawImage(image, 0, 0);
  for (const stroke of strokes) drawStroke(canvas, stroke);
  return encodeSurface(surface, ImageFormat.JPEG, JPEG_QUALITY);
}
