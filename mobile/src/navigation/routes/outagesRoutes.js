import OutageGroupScreen from '../../screens/Outages/OutageGroupScreen';
import OutageRegionScreen from '../../screens/Outages/OutageRegionScreen';

export default { OutageRegion: OutageRegionScreen, OutageGroup: OutageGroupScreen };
