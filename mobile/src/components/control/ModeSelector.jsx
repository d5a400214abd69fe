import { MODES } from '@komora/domain/commands';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MODE_ICONS } from '../../config/appearance';
import { DISABLED_OPACITY, RADII, SCREEN_MARGIN } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useCommands from '../../hooks/useCommands';
import useTelemetry from '../../hooks/useTelemetry';
import IconLabel from '../common/IconLabel';
import PressableSurface from '../common/PressableSurface';
import Typography from '../common/Typography';

const GAP = 8;
// At the default font scale. The right column holds the longest name, «Власне споживання».
const MIN_COLUMN_WIDTHS = { left: 134, right: 186 };

/** Returns the widths of the two columns, or the full width twice if they do not fit. */
function getColumnWidths({ width, fontScale }) {
  const gridWidth = Math.floor(width) - 2 * SCREEN_MARGIN;
  const rightWidth = Math.max(MIN_COLUMN_WIDTHS.right * fontScale, (gridWidth - GAP) / 2);
  const leftWidth = Math.floor(gridWidth - GAP - rightWidth);
  return leftWidth < MIN_COLUMN_WIDTHS.left * fontScale
    ? [gridWidth, gridWidth]
    : [leftWidth, rightWidth];
}

/** Marks the mode that telemetry reports, never the one requested. */
export default function ModeSelector() {
  const { t } = useTranslation();
  const colors = useColors();
  const columnWidths = getColumnWidths(useWindowDimensions());
  const { telemetry } = useTelemetry(['mode']);
  const { canSend, sendCommand } = useCommands();

  function selectMode(mode) {
    if (mode !== telemetry.mode) {
      sendCommand({ type: 'setMode', mode });
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('common.mode')}
      style={[styles.grid, !canSend && styles.disabled]}
    >
      {MODES.map((mode, index) => {
        const width = columnWidths[index % 2];
        const isSelected = mode === telemetry.mode;
        return (
          <PressableSurface
            key={mode}
            role="radio"
            aria-checked={isSelected}
            disabled={!canSend}
            onPress={() => selectMode(mode)}
            style={[
              styles.option,
              { backgroundColor: isSelected ? colors.primary : colors.card, width },
            ]}
          >
            <IconLabel
              icon={MODE_ICONS[mode]}
              iconSize={18}
              label={t(`common.modes.${mode}`)}
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
            />
            <Typography variant="chip" weight="regular" color={isSelected ? 'onPrimary' : 'muted'}>
              {t(`control.modeHints.${mode}`)}
            </Typography>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  option: {
    borderRadius: RADII.button,
    gap: 2,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 11,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
