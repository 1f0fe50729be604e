import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';

// Data format: a field whose name ends in "At" is a timestamp in storage and epoch ms in code.

function mapLeaves(value, mapLeaf, key = '') {
  if (Array.isArray(value)) return value.map((item) => mapLeaves(item, mapLeaf));
  if (!isPlainObject(value)) return mapLeaf(value, key);
  return mapValues(value, (child, childKey) => mapLeaves(child, mapLeaf, childKey));
}

export function decodeInstants(fields) {
  return mapLeaves(fields, (value) => (value?.toMillis ? Math.floor(value.toMillis()) : value));
}

export function encodeInstants(fields) {
  return mapLeaves(fields, (value, key) =>
    typeof value === 'number' && key.endsWith('At') ? new Date(value) : value,
  );
}

export function encodeFilter([field, operator, value]) {
  return [field, operator, encodeInstants({ [field]: value })[field]];
}
