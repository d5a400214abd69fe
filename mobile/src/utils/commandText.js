import { MINUTE_MS } from '@komora/domain/time';

export function describeCommand({ t, formatPower, formatDuration }, command) {
  const key = `control.commands.${command.type}`;
  switch (command.type) {
    case 'setMode':
      return t(key, { mode: t(`common.modes.${command.mode}`) });
    case 'setLimits':
      return t(key, { socMin: command.socMin, socMax: command.socMax });
    default:
      return t(key, {
        power: formatPower(command.powerKW),
        duration: formatDuration(command.durationMin * MINUTE_MS),
      });
  }
}

/** Translates a rule violation or a rejection. A code that this release does not know gets a general text. */
export function describeReason({ t, formatTemperature }, { code, params }) {
  return t([`control.reasons.${code}`, 'control.reasons.UNKNOWN'], {
    context: Number.isFinite(params?.tempC) ? 'measured' : undefined,
    replace: {
      ...params,
      temperature: formatTemperature(params?.tempC),
      clearTemperature: formatTemperature(params?.clearC, 0),
    },
  });
}

/** Without export permission a discharge follows the load, so its power is an upper bound. */
export function describeRequestedPower({ t, formatPower }, { type, powerKW }, site) {
  const power = formatPower(powerKW);
  return type === 'discharge' && !site.exportAllowed ? t('control.manual.upTo', { power }) : power;
}
