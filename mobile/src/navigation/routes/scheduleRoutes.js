import PriceZoneScreen from '../../screens/Schedule/PriceZoneScreen';
import SlotDetailScreen from '../../screens/Schedule/SlotDetailScreen';
import SuggestedPlanScreen from '../../screens/Schedule/SuggestedPlanScreen';

export default {
  PriceZone: PriceZoneScreen,
  SlotDetail: SlotDetailScreen,
  SuggestedPlan: SuggestedPlanScreen,
};
