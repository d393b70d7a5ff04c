/** A seeded random number generator (mulberry32), so that every simulation is repeatable. */
export class Random {
  constructor(private state: number) {}

  getUniform(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  getGaussian(standardDeviation = 1): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.getUniform()));
    return standardDeviation * radius * Math.cos(this.getUniform(0, 2 * Math.PI));
  }
}
