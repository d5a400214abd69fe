import { useState } from 'react';
import { getBucketTimes } from '../utils/historySeries';

/**
 * Holds the selected bucket of `history` by its time, so that it stays selected when a refresh
 * shifts the period. `bucket.point` is undefined in a gap.
 */
export default function useSelectedBucket(history) {
  const { startMs, endMs, bucketMs, points } = history;
  const [selectedStartMs, setSelectedStartMs] = useState(null);
  const hasSelection = selectedStartMs !== null && selectedStartMs >= startMs;
  return {
    bucket: hasSelection
      ? {
          ...getBucketTimes(selectedStartMs, history),
          index: (selectedStartMs - startMs) / bucketMs,
          point: points.find(point => point.startMs === selectedStartMs),
        }
      : null,
    bucketCount: Math.ceil((endMs - startMs) / bucketMs),
    selectIndex: index => setSelectedStartMs(startMs + index * bucketMs),
    clearSelection: () => setSelectedStartMs(null),
  };
}
