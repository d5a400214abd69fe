import { regionsResource } from '../store/resources/outageResources';
import useResource from './useResource';

export default function useRegions() {
  return useResource(regionsResource);
}
