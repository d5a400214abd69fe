import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectReadyOpenRequest } from '../store/selectors/alarmSelectors';
import { selectSite, selectSites } from '../store/selectors/siteSelectors';
import { openRequestChanged } from '../store/slices/alertSlice';
import { switchSite } from '../store/thunks/siteThunks';

/** Opens the screen and selects the site of a tapped notification. */
export default function useNotificationTap() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openRequest = useSelector(selectReadyOpenRequest);
  const sites = useSelector(selectSites);
  const selectedSiteId = useSelector(selectSite)?.id;

  useEffect(() => {
    if (!openRequest) {
      return;
    }
    const { target, siteId, alarmId } = openRequest;
    if (siteId !== selectedSiteId && sites.some(site => site.id === siteId)) {
      // The switch remounts the navigator, whose new instance of this hook handles the request.
      dispatch(switchSite(siteId));
      return;
    }
    dispatch(openRequestChanged(null));
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: target === 'outages' ? 'Outages' : 'Alerts' }),
    );
    if (target === 'alarm') {
      navigation.navigate('AlertDetail', { alarmId });
    }
  }, [dispatch, navigation, openRequest, selectedSiteId, sites]);
}
