import { appendFileSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const SEGMENT_DIRECTORY_NAME = 'samples-v1';
const SEGMENT_NAME_PATTERN = /^\d+\.ndjson$/;
// One segment is one upload of about 60 kB, which a weak mobile link carries within the timeout.
const SEGMENT_SAMPLE_COUNT = 100;
// A sample is under 1 kB, so at one per 5 s this holds more than 44 h.
const MAX_BUFFER_BYTES = 32_000_000;

/** A power loss can leave the last line incomplete. */
function parseCompleteLines(text) {
  return text.split('\n').flatMap(line => {
    try {
      return [JSON.parse(line)];
    } catch {
      return [];
    }
  });
}

/**
 * Opens the disk queue of samples that could not be uploaded. Past `maxBytes` the oldest segment
 * is deleted. A disk error loses samples but never interrupts control.
 */
export function openSampleBuffer({ stateDirectory, logger, maxBytes = MAX_BUFFER_BYTES }) {
  const directory = path.join(stateDirectory, SEGMENT_DIRECTORY_NAME);
  const getSegmentPath = index => path.join(directory, `${index}.ndjson`);
  mkdirSync(directory, { recursive: true, mode: 0o700 });

  let segments = readdirSync(directory)
    .filter(name => SEGMENT_NAME_PATTERN.test(name))
    .map(name => Number.parseInt(name, 10))
    .toSorted((firstIndex, secondIndex) => firstIndex - secondIndex)
    .map(index => ({ index, byteCount: statSync(getSegmentPath(index)).size, freeCount: 0 }));
  let lastIndex = segments.at(-1)?.index ?? 0;

  function deleteSegment(segment) {
    segments = segments.filter(candidate => candidate !== segment);
    rmSync(getSegmentPath(segment.index), { force: true });
  }

  function getWritableSegment() {
    if (!segments.at(-1)?.freeCount) {
      lastIndex += 1;
      segments.push({ index: lastIndex, byteCount: 0, freeCount: SEGMENT_SAMPLE_COUNT });
    }
    return segments.at(-1);
  }

  function appendSample(sample) {
    const line = `${JSON.stringify(sample)}\n`;
    const segment = getWritableSegment();
    segment.freeCount -= 1;
    segment.byteCount += Buffer.byteLength(line);
    try {
      appendFileSync(getSegmentPath(segment.index), line);
      while (segments.reduce((sum, { byteCount }) => sum + byteCount, 0) > maxBytes) {
        deleteSegment(segments[0]);
      }
    } catch (error) {
      logger.error({ err: error }, 'Could not buffer a sample');
    }
  }

  function readSegment(segment) {
    try {
      return parseCompleteLines(readFileSync(getSegmentPath(segment.index), 'utf8'));
    } catch (error) {
      logger.error({ err: error }, 'Skipped an unreadable sample segment');
      return [];
    }
  }

  /** Passes the oldest samples to `uploadSamples`, and deletes them once it has resolved. */
  async function consumeOldestSegment(uploadSamples) {
    const [segment] = segments;
    if (!segment) {
      return;
    }
    segment.freeCount = 0;
    const samples = readSegment(segment);
    if (samples.length > 0) {
      await uploadSamples(samples);
    }
    deleteSegment(segment);
  }

  return { appendSample, consumeOldestSegment, isEmpty: () => segments.length === 0 };
}
