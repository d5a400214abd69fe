import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../config/appearance';
import useCommands from '../../hooks/useCommands';
import useTelemetry from '../../hooks/useTelemetry';
import Banner from '../common/Banner';
import CommandOutcomeBanner from '../control/CommandOutcomeBanner';

const ARBITRAGE_REQUEST = { type: 'setMode', mode: 'arbitrage' };

/** Says that slots need Arbitrage mode, switches to it, and follows that command to its result. */
export default function ArbitragePrompt() {
  const { t } = useTranslation();
  const { telemetry } = useTelemetry(['mode']);
  const { canSend, latestCommand, sendCommand } = useCommands();
  return (
    <>
      <Banner
        tone="primary"
        icon={MODE_ICONS.arbitrage}
        title={t('schedule.notices.otherMode')}
        message={t('schedule.notices.currentMode', { mode: t(`common.modes.${telemetry.mode}`) })}
        actionLabel={t('schedule.notices.switchMode')}
        onAction={canSend ? () => sendCommand(ARBITRAGE_REQUEST) : undefined}
      />
      {latestCommand?.request.mode === ARBITRAGE_REQUEST.mode && <CommandOutcomeBanner />}
    </>
  );
}
