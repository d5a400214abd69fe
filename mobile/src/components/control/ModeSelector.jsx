import { MODES } from '@komora/domain/commands';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS } from '../../config/appearance';
import { DISABLED_OPACITY, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useCommands from '../../hooks/useCommands';
import useIsLargeText from '../../hooks/useIsLargeText';
import useTelemetry from '../../hooks/useTelemetry';
import IconLabel from '../common/IconLabel';
import PressableSurface from '../common/PressableSurface';
import Typography from '../common/Typography';

/** Marks the mode that telemetry reports, never the one requested. */
export default function ModeSelector() {
  const { t } = useTranslation();
  const colors = useColors();
  const flexBasis = useIsLargeText() ? '100%' : '45%';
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
      {MODES.map(mode => {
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
              { backgroundColor: isSelected ? colors.primary : colors.card, flexBasis },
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    borderRadius: RADII.button,
    flexGrow: 1,
    gap: 2,

    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 11,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
