const PIECE_UNITS = ['each', 'ea', 'unit', 'unidad'];

/** Returns the unit to print after a quantity: null for one that only means "pieces". */
export function getMeasureUnit(unit) {
  return PIECE_UNITS.includes(unit?.toLowerCase()) ? null : unit;
}
