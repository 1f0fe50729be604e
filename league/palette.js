/** Tournament colours. White text has a contrast ratio of at least 4.5 on each. */
export const PALETTE = [
  { name: 'Green', colorHex: '#15803d' },
  { name: 'Teal', colorHex: '#0f766e' },
  { name: 'Sky', colorHex: '#0369a1' },
  { name: 'Blue', colorHex: '#1d4ed8' },
  { name: 'Indigo', colorHex: '#3730a3' },
  { name: 'Purple', colorHex: '#7e22ce' },
  { name: 'Pink', colorHex: '#be185d' },
  { name: 'Red', colorHex: '#b91c1c' },
  { name: 'Orange', colorHex: '#c2410c' },
  { name: 'Gold', colorHex: '#a16207' },
  { name: 'Slate', colorHex: '#475569' },
  { name: 'Black', colorHex: '#18181b' },
];
