import { yupResolver } from '@hookform/resolvers/yup';
import { listOverlappingSlots } from '@komora/domain/slots';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getNewSlotValues, slotFormSchema, toFormValues, toSlot } from '../utils/slotForm';
import useNow from './useNow';
import useScheduleChanges from './useScheduleChanges';
import useSite from './useSite';
import useSlots from './useSlots';

/**
 * The form for `slot`, or for a new slot, on `date`. `draft` is the slot as it would be saved,
 * `violation` the rule that it breaks, and `failure` the text of a failed attempt to save it.
 */
export default function useSlotForm({ slot, date, onSaved }) {
  const site = useSite();
  const nowMs = useNow();
  const { slots } = useSlots();
  const { saveSlot, failure } = useScheduleChanges({ showsToast: false });
  const [phase, setPhase] = useState('editing');
  const context = { slotId: slot?.id, date, site, slots, nowMs };
  const [defaultValues] = useState(() =>
    slot ? toFormValues(slot, site) : getNewSlotValues(context),
  );
  const { control, formState, handleSubmit, trigger } = useForm({
    mode: 'onChange',
    resolver: yupResolver(slotFormSchema),
    context,
    defaultValues,
  });
  const draft = toSlot(useWatch({ control }), context);

  useEffect(() => setPhase('editing'), [draft.start, draft.end]);

  // Time passes and other phones add slots while the form is open. A slot that is being saved is
  // not checked again, because it would overlap its own copy in the reloaded list.
  useEffect(() => {
    if (phase !== 'saving') {
      trigger();
    }
  }, [nowMs, phase, slots, trigger]);

  async function saveDraft() {
    setPhase('saving');
    if (await saveSlot(draft)) {
      onSaved();
    } else {
      setPhase('failed');
    }
  }

  return {
    control,
    draft,
    violation: formState.errors.period?.message ?? null,
    overridesPlan: listOverlappingSlots(draft, slots, 'optimiser').length > 0,
    failure: phase === 'failed' ? failure : null,
    isSaving: phase === 'saving',
    submitForm: handleSubmit(saveDraft),
  };
}
