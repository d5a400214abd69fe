import { MINUTE_MS } from '@komora/domain/time';
import useConnection from '../../hooks/useConnection';
import useFormat from '../../hooks/useFormat';
import { getRequestFailure } from '../../utils/requestFailure';
import Banner from '../common/Banner';
import FailureBanner from '../common/FailureBanner';

/** Explains that the phone is offline, or else the serialised `error`, if there is one. */
export default function RequestErrorBanner({ error }) {
  const { t, formatDuration } = useFormat();
  const isOffline = useConnection().connectionStatus === 'offline';

  if (error?.code === 'RATE_LIMITED') {
    const waitMinutes = Math.ceil(error.details.retryAfterSeconds / 60);
    return (
      <Banner
        icon="timer-sand"
        title={t('access.rateLimited.title')}
        message={t('access.rateLimited.message', {
          duration: formatDuration(waitMinutes * MINUTE_MS),
        })}
      />
    );
  }
  if (!error && !isOffline) {
    return null;
  }
  const failure = isOffline ? 'offline' : getRequestFailure(error);
  const title = t(failure === 'failed' ? 'access.requestFailed' : `common.status.${failure}`);
  return <FailureBanner failure={failure} title={title} />;
}
