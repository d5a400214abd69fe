/** Splits the points of `history` into runs of consecutive buckets that have a `field` value. */
export function splitAtGaps({ points, bucketMs }, field) {
  const runs = [];
  let expectedStartMs = null;
  for (const point of points.filter(candidate => candidate[field] !== null)) {
    if (point.startMs !== expectedStartMs) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
    expectedStartMs = point.startMs + bucketMs;
  }
  return runs;
}

function listCoordinates(run, getX, getY) {
  return run.map(point => `${getX(point).toFixed(1)} ${getY(point).toFixed(1)}`);
}

/** Returns SVG path data with one subpath per run. A run of one point is drawn as a dot. */
export function buildLinePath(runs, { getX, getY }) {
  return runs
    .map(run => `M${listCoordinates(run, getX, getY).join('L')}${run.length === 1 ? 'h0.1' : ''}`)
    .join('');
}

/** Returns SVG path data of the area between two curves, with one subpath per run. */
export function buildBandPath(runs, { getX, getUpperY, getLowerY }) {
  return runs
    .map(run => {
      const upperEdge = listCoordinates(run, getX, getUpperY);
      const lowerEdge = listCoordinates(run, getX, getLowerY).reverse();
      return `M${[...upperEdge, ...lowerEdge].join('L')}Z`;
    })
    .join('');
}
