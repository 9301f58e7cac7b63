const UNITS = [
  { key: 'gigabytes', bytes: 1e9 },
  { key: 'megabytes', bytes: 1e6 },
] as const;
const SMALLEST_UNIT = { key: 'kilobytes', bytes: 1e3 } as const;

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function convertByteCount(byteCount: number) {
  const unit = UNITS.find(({ bytes }) => byteCount >= bytes) ?? SMALLEST_UNIT;
  const value = byteCount / unit.bytes;
  return { unit: unit.key, value: Number(value.toFixed(value < 10 ? 1 : 0)) };
}
