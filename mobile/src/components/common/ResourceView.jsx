import CacheBanner from './CacheBanner';
import FailureState from './FailureState';
import SkeletonCard from './SkeletonCard';

/**
 * Renders the state of a `useResource` result: `skeleton`, a failure with Retry, or
 * `children(data)`, under a "cached at" banner when the data could not be refreshed.
 */
export default function ResourceView({ resource, skeleton = <SkeletonCard />, children }) {
  const { data, fetchedAtMs, failure, refresh } = resource;
  if (data === undefined) {
    return failure ? <FailureState failure={failure} onRetry={refresh} /> : skeleton;
  }
  return (
    <>
      {failure && <CacheBanner status={failure} cachedAt={fetchedAtMs} />}
      {children(data)}
    </>
  );
}
