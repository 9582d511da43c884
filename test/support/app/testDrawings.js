import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Moves a finger through `points` (`[x, y]` pairs) on the drawing area that is on screen. */
export function drawStroke(...points) {
  const touches = points.map(([x, y]) => ({ x, y }));
  const events = [
    { state: State.BEGAN, ...touches[0] },
    ...touches.map((touch) => ({ state: State.ACTIVE, ...touch })),
    { state: State.END, ...touches.at(-1) },
  ];
  act(() => fireGestureHandler(getByGestureTestId('stroke'), events));
}

/** Returns the bytes of a blue JPEG of 200 by 100 pixels. */
export function createJpeg() {
  const surface = Skia.Surface.Make(200, 100);
  surface.getCanvas().clear(Skia.Color('blue'));
  return Buffer.from(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 90));
}

/** Returns the size of the image in `bytes`, and `getPixel(x, y)`, which gives `[red, green, blue]`. */
export function decodeImage(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const pixelFormat = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return {
    width: image.width(),
    height: image.height(),
    getPixel: (x, y) => [...image.readPixels(x, y, pixelFormat)].slice(0, 3),
  };
}
