import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Footnote from '../../components/common/Footnote';
import ResourceView from '../../components/common/ResourceView';
import RowGroup from '../../components/common/RowGroup';
import SkeletonCard from '../../components/common/SkeletonCard';
import StackScreen from '../../components/layout/StackScreen';
import AutoAcceptRow from '../../components/schedule/AutoAcceptRow';
import MessageCard from '../../components/schedule/MessageCard';
import PlanSlotList from '../../components/schedule/PlanSlotList';
import PlanSocCard from '../../components/schedule/PlanSocCard';
import ScheduleNotice from '../../components/schedule/ScheduleNotice';
import useFormat from '../../hooks/useFormat';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useScheduleChanges from '../../hooks/useScheduleChanges';
import useScreenExit from '../../hooks/useScreenExit';
import useSuggestion from '../../hooks/useSuggestion';
import { showToast } from '../../utils/toast';

function PlanSkeleton() {
  const { t } = useFormat();
  return (
    <>
      <Banner loading tone="primary" title={t('schedule.plan.pending')} />
      <SkeletonCard variant="chart" />
      <SkeletonCard />
    </>
  );
}

function PlanDetails({ plan }) {
  const { t, formatDay, formatPercent, formatTimeRange } = useFormat();
  return (
    <>
      <ScheduleNotice />
      <PlanSocCard key={plan.id} plan={plan} />
      {plan.reserveShortfalls.map(({ start, end, socPct, targetSocPct }) => (
        <Banner
          key={start}
          icon="transmission-tower-off"
          title={t('schedule.plan.shortfall.title', {
            day: formatDay(start),
            range: formatTimeRange(start, end),
          })}
          message={t('schedule.plan.shortfall.message', {
            soc: formatPercent(socPct),
            target: formatPercent(targetSocPct),
          })}
        />
      ))}
      {plan.savingUah < 0 && (
        <Banner tone="primary" icon="shield-home" title={t('schedule.plan.buysReserve')} />
      )}
      {plan.slots.length > 0 ? (
        <PlanSlotList slots={plan.slots} />
      ) : (
        <MessageCard
          icon="scale-balance"
          title={t('schedule.plan.noSlots.title')}
          message={t('schedule.plan.noSlots.message')}
        />
      )}
      <Footnote>{t('schedule.plan.explanation')}</Footnote>
    </>
  );
}

function Suggestion({ status, reason, plan }) {
  const { t } = useFormat();
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="lightbulb-off-outline"
        title={t('schedule.plan.unavailable.title')}
        message={t([`schedule.plan.unavailable.${reason}`, 'common.statusAdvice.failed'])}
      />
    );
  }
  return plan ? <PlanDetails plan={plan} /> : <PlanSkeleton />;
}

export default function SuggestedPlanScreen() {
  const { goBack } = useScreenExit();
  const { t } = useFormat();
  const resource = useSuggestion();
  const { readOnlyReason, canEditSlots } = useScheduleAccess();
  const { acceptPlan, isSaving } = useScheduleChanges();
  const plan = resource.data?.plan;
  const changesNothing = plan?.isAccepted && plan.slots.length === 0;
  const hasActions = plan && !readOnlyReason;

  async function handleAccept() {
    if (await acceptPlan(plan.id)) {
      showToast({ tone: 'success', title: t('schedule.plan.accepted') });
      goBack();
    }
  }

  const footer = hasActions && !changesNothing && (
    <Button
      label={t(plan.isAccepted ? 'schedule.plan.accepted' : 'schedule.plan.accept')}
      icon={plan.isAccepted ? 'check' : undefined}
      loading={isSaving}
      disabled={plan.isAccepted || !canEditSlots}
      onPress={handleAccept}
    />
  );

  return (
    <StackScreen title={t('schedule.plan.title')} onRefresh={resource.refresh} footer={footer}>
      <ResourceView resource={resource} skeleton={<PlanSkeleton />}>
        {suggestion => <Suggestion {...suggestion} />}
      </ResourceView>
      {hasActions && (
        <RowGroup>
          <AutoAcceptRow />
        </RowGroup>
      )}
    </StackScreen>
  );
}
