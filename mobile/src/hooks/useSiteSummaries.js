import { SECOND_MS } from '@komora/domain/time';
import { siteSummariesResource } from '../store/resources/siteResources';
import useResource from './useResource';

export default function useSiteSummaries() {
  return useResource(siteSummariesResource, undefined, { refreshIntervalMs: 30 * SECOND_MS });
}
