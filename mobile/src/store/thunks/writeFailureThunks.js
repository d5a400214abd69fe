import { getRequestFailure } from '../../utils/requestFailure';
import { showToast } from '../../utils/toast';
import { selectFormat } from '../selectors/formatSelectors';

/** Shows why a write failed, unless a sign-out cancelled it. */
export function reportWriteFailure(titleKey, error) {
  return (_dispatch, getState, { haptics }) => {
    if (error.kind !== 'cancelled') {
      const { t } = selectFormat(getState());
      haptics.trigger('error');
      showToast({
        tone: 'error',
        title: t(titleKey),
        message: t(`common.statusAdvice.${getRequestFailure(error)}`),
      });
    }
  };
}
