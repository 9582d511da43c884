import { hasValue } from '@wrenchbook/domain/customFields/typedValues.js';

const COORDINATE_FIELDS = ['latitude', 'longitude'];
const COORDINATE_PAIR = /^\(?(-?\d+\.\d+)[,;\s]+(-?\d+\.\d+)\)?$/;

export function hasCoordinates(site) {
  return COORDINATE_FIELDS.every((field) => hasValue(site[field]));
}

/** A pin needs both coordinates, so typing one requires the other. */
export function getRequiredCoordinates(values) {
  return COORDINATE_FIELDS.some((field) => hasValue(values[field])) ? COORDINATE_FIELDS : [];
}

/** Returns `{ latitude, longitude }` for a pair as map apps copy it (`45.5289, -122.6712`), else null. */
export function parseCoordinatePair(text) {
  const match = text.trim().match(COORDINATE_PAIR);
  return match && { latitude: match[1], longitude: match[2] };
}
