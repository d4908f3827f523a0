import { sameUnit } from '../sizes/identity';

/** The units that start as typed. Once a whole unit is typed, all are offered again, so it can be swapped. */
export function suggestUnits(units: readonly string[], typed: string): readonly string[] {
  const start = typed.trim();
  const isWhole = units.some((unit) => sameUnit(unit, start));
  const starting = units.filter((unit) => sameUnit(unit.slice(0, start.length), start));
  return isWhole || starting.length === 0 ? units : starting;
}

export function withUnit(units: readonly string[], unit: string): readonly string[] {
  return units.some((known) => sameUnit(known, unit)) ? units : [...units, unit];
}
