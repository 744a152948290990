/** Two bytes, low first. A negative value is stored in two's complement. */
export function toLittleEndian(value: number): number[] {
  const integer = Math.round(value);
  return [integer & 0xff, (integer >> 8) & 0xff];
}

export function toBigEndian(value: number): number[] {
  return toLittleEndian(value).reverse();
}
