const PADDING_BYTES = [255, 255, 255, 255, 255, 255, 255, 255];
const CLOCKWISE_TURN_COUNTS = { up: 0, right: 1, down: 2, left: 3 };

const rotateClockwise = (rows) => rows[0].map((_, x) => rows.map((row) => row[x]).reverse());

/** Encodes upright rows of `[red, green, blue]` as a camera frame with white row padding. */
export function createFrame(uprightRows, { byteOrder = 'rgba', orientation = 'up' } = {}) {
  let rows = uprightRows;
  for (let turn = 0; turn < CLOCKWISE_TURN_COUNTS[orientation]; turn++)
    rows = rotateClockwise(rows);
  const encodePixel = ([red, green, blue]) =>
    byteOrder === 'rgba' ? [red, green, blue, 255] : [blue, green, red, 255];
  const byteRows = rows.map((row) => [...row.flatMap(encodePixel), ...PADDING_BYTES]);
  return {
    bytes: Uint8Array.from(byteRows.flat()),
    byteOrder,
    orientation,
    width: rows[0].length,
    height: rows.length,
    bytesPerRow: byteRows[0].length,
  };
}
