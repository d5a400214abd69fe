import { sitesResource } from '../store/resources/siteResources';
import useResource from './useResource';

export default function useSiteList() {
  return useResource(sitesResource);
}
