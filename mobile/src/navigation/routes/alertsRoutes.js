import AlertDetailScreen from '../../screens/Alerts/AlertDetailScreen';
import MutedSitesScreen from '../../screens/Alerts/MutedSitesScreen';

export default { AlertDetail: AlertDetailScreen, MutedSites: MutedSitesScreen };
