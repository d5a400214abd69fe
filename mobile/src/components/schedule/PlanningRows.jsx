import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import useSuggestion from '../../hooks/useSuggestion';
import { joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import AutoAcceptRow from './AutoAcceptRow';

function summarizePlan({ t, formatMoney }, plan) {
  if (!plan) {
    return t('schedule.plan.hint');
  }
  if (plan.slots.length === 0) {
    return t('schedule.plan.noSlots.title');
  }
  return joinParts(
    t('schedule.plan.slotCount', { count: plan.slots.length }),
    plan.savingUah > 0 && t('schedule.plan.saves', { amount: formatMoney(plan.savingUah) }),
    plan.isAccepted && t('schedule.plan.inUse'),
  );
}

export default function PlanningRows() {
  const format = useFormat();
  const navigation = useNavigation();
  const site = useSite();
  const { data: suggestion } = useSuggestion();
  return (
    <RowGroup>
      <ListRow
        icon="lightbulb-on-outline"
        title={format.t('schedule.plan.title')}
        subtitle={summarizePlan(format, suggestion?.plan)}
        onPress={() => navigation.navigate('SuggestedPlan')}
      />
      <AutoAcceptRow />
      <ListRow
        icon="cash-multiple"
        title={format.t('schedule.tariff.title')}
        subtitle={format.t(`schedule.zones.${site.priceZone}.name`)}
        onPress={site.role === 'viewer' ? undefined : () => navigation.navigate('PriceZone')}
      />
    </RowGroup>
  );
}
