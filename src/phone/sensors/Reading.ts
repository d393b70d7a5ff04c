/** One measurement of a sensor, in the app's units. */
export interface Reading {
  /** In seconds, on the sensor's own time base. */
  timestamp: number;
  /** One value per channel. */
  values: number[];
}

/** Limits readings, given in time order, to a rate. Slower readings pass unchanged. */
export interface RateLimiter {
  /** Returns the readings that are complete once `readings` have arrived and it is `nowSeconds`. */
  process(readings: readonly Reading[], nowSeconds: number): Reading[];
}
