// A stroke is `{ color, width, points: [{ x, y }] }`.

const MIN_SIGNATURE_EXTENT = 24;

/** Returns the SVG path of a smooth curve along `points`. One point gives a line of no length, drawn as a dot. */
export function buildStrokePath(points) {
  const curves = points.slice(1).map((point, index) => {
    const control = points[index];
    return `Q${control.x} ${control.y} ${(control.x + point.x) / 2} ${(control.y + point.y) / 2}`;
  });
  const lastPoint = points.at(-1);
  return [`M${points[0].x} ${points[0].y}`, ...curves, `L${lastPoint.x} ${lastPoint.y}`].join(' ');
}

/** Returns the `{ x, y, width, height }` around the points of `strokes`, with `margin` on each side. */
export function getStrokeBounds(strokes, margin = 0) {
  const points = strokes.flatMap((stroke) => stroke.points);
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return { x, y, width: Math.max(...xValues) + margin - x, height: Math.max(...yValues) + margin - y };
}

/** A signature needs at least one line. Dots, however many, are none. */
export function isValidSignature(strokes) {
  return strokes.some((stroke) => {
    const { width, height } = getStrokeBounds([stroke]);
    return Math.hypot(width, height) >= MIN_SIGNATURE_EXTENT;
  });
}
