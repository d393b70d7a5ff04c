import type { BufferDefinition } from '../experiment/schema';

/** A parameter (one value) or a table column (one value per row). Both survive Clear. */
export class StaticBuffer {
  version = 0;
  private values: Float64Array;

  constructor(
    readonly definition: BufferDefinition,
    readonly kind: 'parameter' | 'table',
    /** Shared by the columns of one table. `null` for a parameter. */
    readonly clockId: string | null,
    values: ArrayLike<number>,
  ) {
    this.values = Float64Array.from(values);
  }

  get length(): number {
    return this.values.length;
  }

  getValues(): Float64Array {
    return this.values;
  }

  getLastValue(): number {
    return this.values[this.length - 1] ?? NaN;
  }

  setValues(values: ArrayLike<number>): void {
    const isUnchanged =
      values.length === this.length && this.values.every((value, i) => Object.is(value, values[i]));
    if (isUnchanged) return;
    this.values = Float64Array.from(values);
    this.version += 1;
  }
}
