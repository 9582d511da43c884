export const FIGURE_NAMES = ['inStock', 'minQty', 'toPlan', 'toReceive', 'toOrder'];

export function getFigureColor(name, value) {
  const needsAction = name === 'toOrder' ? Number(value) > 0 : Number(value) < 0;
  return needsAction ? 'error' : 'text';
}
