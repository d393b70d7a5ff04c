import { parseHeader } from './parseHeader';
import { findUnit, QUANTITIES } from './quantities';
import type { ColumnMapping, ColumnReference, ColumnRole } from './types';

const AXES = ['x', 'y', 'z'];

/** Returns the role of a column once the user has chosen its source. An unproven unit is `null`. */
export function createRole(
  mapping: ColumnMapping,
  { table, column }: ColumnReference,
  source: NonNullable<ColumnRole['source']>,
): ColumnRole {
  const previous = mapping.get(column);
  const header = parseHeader(column.header);
  const quantities = QUANTITIES.filter((quantity) => quantity.source === source);
  const isFree = (channel: string): boolean =>
    !table.columns.some((other) => isSameQuantity(mapping.get(other), { source, channel }));
  const { channel, units } =
    quantities.find((quantity) => quantity.channel === (previous?.channel ?? header.axis)) ??
    quantities.find((quantity) => isFree(quantity.channel)) ??
    quantities[0];

  const isOnlyUnit = units.length === 1 || (source === 'time' && column.isClockTime);
  const unit = isOnlyUnit ? units[0] : findUnit(units, previous?.unit ?? header.unit);
  return { source, channel, unit: unit?.symbol ?? null, isInverted: false };
}

/**
 * Gives `column` a role, or none. The other axes of its sensor follow, two axes swap, and a column
 * that had the same role loses it.
 */
export function setRole(
  mapping: ColumnMapping,
  { table, column }: ColumnReference,
  role: ColumnRole | null,
): ColumnMapping {
  const previous = mapping.get(column);
  const result = new Map(mapping);
  result.delete(column);
  if (!role) return result;

  const changed = new Map([[column, role]]);
  if (previous && AXES.includes(previous.channel) && AXES.includes(role.channel)) {
    for (const [other, { source, channel }] of result) {
      const isSibling = table.columns.includes(other) && source === previous.source;
      if (!isSibling || !AXES.includes(channel)) continue;
      changed.set(other, {
        ...role,
        channel: channel === role.channel ? previous.channel : channel,
      });
    }
  }
  for (const [other, otherRole] of result) {
    if (role.source === 'time' || otherRole.source !== role.source) continue;
    const isReplaced = [...changed.values()].some((newRole) => isSameQuantity(otherRole, newRole));
    if (isReplaced || !table.columns.includes(other)) result.delete(other);
  }
  return new Map([...result, ...changed]);
}

function isSameQuantity(
  role: ColumnRole | undefined,
  { source, channel }: Pick<ColumnRole, 'source' | 'channel'>,
): boolean {
  return role?.source === source && role.channel === channel;
}
