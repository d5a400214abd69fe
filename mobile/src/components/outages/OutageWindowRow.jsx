import { getLocalDate, toRange } from '@komora/domain/time';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useOutageSettings from '../../hooks/useOutageSettings';
import useSite from '../../hooks/useSite';
import { COVERAGE_APPEARANCE, WINDOW_ICONS } from '../../utils/outageText';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import StatusChip from '../common/StatusChip';

function describeWindow({ t, formatDuration }, window, { nowMs, timezone }) {
  const { startMs, endMs } = toRange(window);
  if (startMs <= nowMs) {
    return t(`outages.window.remaining.${window.kind}`, {
      duration: formatDuration(endMs - nowMs),
    });
  }
  if (window.kind === 'possible') {
    return t('outages.window.possible');
  }
  return getLocalDate(startMs, timezone) === getLocalDate(nowMs, timezone)
    ? t('outages.window.startsIn', { duration: formatDuration(startMs - nowMs) })
    : t('outages.window.lasts', { duration: formatDuration(endMs - startMs) });
}

/** A window of the schedule or, if it has an `id`, one that the owner marked and can remove. */
export default function OutageWindowRow({ window, coverage }) {
  const format = useFormat();
  const nowMs = useNow();
  const { timezone } = useSite();
  const { canEdit, isConnected, isSaving, removeWindow } = useOutageSettings();
  const { t, formatDuration, formatTimeRange } = format;
  const { id, start, end, kind = 'planned' } = window;
  const range = formatTimeRange(start, end);

  return (
    <ListRow
      dense
      icon={WINDOW_ICONS[kind]}
      tone={Date.parse(start) <= nowMs ? 'warning' : 'primary'}
      title={range}
      subtitle={describeWindow(format, { start, end, kind }, { nowMs, timezone })}
      trailing={
        coverage && (
          <StatusChip
            {...COVERAGE_APPEARANCE[coverage.status]}
            label={t(`outages.coverage.${coverage.status}`, {
              duration: formatDuration(coverage.shortfallMs),
            })}
          />
        )
      }
      accessory={
        id &&
        canEdit && (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={t('outages.marking.remove', { range })}
            disabled={!isConnected || isSaving}
            onPress={() => removeWindow(id)}
          />
        )
      }
    />
  );
}
