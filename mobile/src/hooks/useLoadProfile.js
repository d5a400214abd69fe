import { HOUR_MS } from '@komora/domain/time';
import { loadProfileResource } from '../store/resources/outageResources';
import useResource from './useResource';
import useSite from './useSite';

/** Keeps the selected site's load profile current. `isLearning` means too little measured load. */
export default function useLoadProfile() {
  const { data } = useResource(loadProfileResource, useSite().id, { refreshIntervalMs: HOUR_MS });
  return { isLearning: data?.loadProfileKW === null };
}
