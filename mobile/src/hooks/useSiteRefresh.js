import { useDispatch } from 'react-redux';
import { sitesResource, telemetryResource } from '../store/resources/siteResources';
import useSite from './useSite';

/** Returns a function that reloads the site list and the selected site's telemetry. */
export default function useSiteRefresh() {
  const dispatch = useDispatch();
  const site = useSite();
  return () =>
    Promise.all([
      dispatch(sitesResource.fetchData()),
      dispatch(telemetryResource.fetchData(site.id)),
    ]);
}
