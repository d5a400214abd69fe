import { FORECAST_HORIZON_MS } from '@komora/domain/outageCoverage';
import useBackupTime from '../../hooks/useBackupTime';
import useFormat from '../../hooks/useFormat';
import Typography from '../common/Typography';

function getCaptionKey(backupTimeMs) {
  if (backupTimeMs === null) {
    return 'learning';
  }
  if (backupTimeMs === 0) {
    return 'none';
  }
  return backupTimeMs >= FORECAST_HORIZON_MS ? 'moreThan' : 'about';
}

export default function BackupTimeCaption() {
  const { t, formatDuration } = useFormat();
  const { backupTimeMs, isLearning } = useBackupTime();
  if (backupTimeMs === null && !isLearning) {
    return null;
  }
  return (
    <Typography weight="semibold" color="onHero" align="center">
      {t(`outages.backupTime.${getCaptionKey(backupTimeMs)}`, {
        duration: formatDuration(backupTimeMs),
      })}
    </Typography>
  );
}
