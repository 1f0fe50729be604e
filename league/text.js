export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatSignedNumber(value) {
  return value > 0 ? `+${value}` : String(value);
}

/** Folds case, accents and whitespace, so that "jose " matches "José". */
export function toSearchKey(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
