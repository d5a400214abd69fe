import { validateSlotEditable } from '@komora/domain/slots';
import { getLocalDate } from '@komora/domain/time';
import { useState } from 'react';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import EmptyState from '../../components/common/EmptyState';
import ResourceView from '../../components/common/ResourceView';
import StackScreen from '../../components/layout/StackScreen';
import ScheduleNotice from '../../components/schedule/ScheduleNotice';
import SlotSheet from '../../components/schedule/SlotSheet';
import SlotSummary from '../../components/schedule/SlotSummary';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useScheduleChanges from '../../hooks/useScheduleChanges';
import useScreenExit from '../../hooks/useScreenExit';
import useSite from '../../hooks/useSite';
import useSlots from '../../hooks/useSlots';

function SlotActions({ slot, isDeleting, onDelete }) {
  const { t, formatTimeRange } = useFormat();
  const site = useSite();
  const { canEditSlots } = useScheduleAccess();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const mayBeReplanned = site.autoAcceptPlan && slot.origin === 'optimiser';

  function confirmDeletion() {
    closeSheet();
    onDelete();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerTonal"
          label={t('schedule.detail.delete')}
          loading={isDeleting}
          disabled={!canEditSlots}
          onPress={() => setOpenSheet('delete')}
        />
        <Button
          label={t('schedule.detail.edit')}
          disabled={!canEditSlots}
          onPress={() => setOpenSheet('edit')}
        />
      </ButtonRow>
      <SlotSheet
        visible={openSheet === 'edit'}
        slot={slot}
        date={getLocalDate(Date.parse(slot.start), site.timezone)}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        destructive
        visible={openSheet === 'delete'}
        icon="delete-outline"
        tone="error"
        title={t('schedule.deletion.title', { range: formatTimeRange(slot.start, slot.end) })}
        message={t(mayBeReplanned ? 'schedule.deletion.mayReturn' : 'schedule.deletion.message')}
        confirmLabel={t('schedule.deletion.confirm')}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}

export default function SlotDetailScreen({ route }) {
  const { goBack } = useScreenExit();
  const { t } = useFormat();
  const nowMs = useNow();
  const slotsResource = useSlots();
  const { readOnlyReason } = useScheduleAccess();
  const { removeSlot } = useScheduleChanges();
  // The deleted slot stays on screen during the transition back.
  const [deletedSlot, setDeletedSlot] = useState(null);
  const slot = deletedSlot ?? slotsResource.slots.find(({ id }) => id === route.params.slotId);
  const isEditable = slot && !readOnlyReason && validateSlotEditable(slot, nowMs) === null;

  async function deleteSlot() {
    setDeletedSlot(slot);
    if (await removeSlot(slot.id)) {
      goBack();
    } else {
      setDeletedSlot(null);
    }
  }

  const renderSlot = () =>
    slot ? (
      <SlotSummary slot={slot} />
    ) : (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('schedule.detail.missing.title')}
        message={t('schedule.detail.missing.message')}
      />
    );

  return (
    <StackScreen
      title={t('schedule.detail.title')}
      onRefresh={slotsResource.refresh}
      footer={
        isEditable && (
          <SlotActions slot={slot} isDeleting={Boolean(deletedSlot)} onDelete={deleteSlot} />
        )
      }
    >
      <ResourceView resource={slotsResource}>{renderSlot}</ResourceView>
      {isEditable && <ScheduleNotice />}
    </StackScreen>
  );
}
