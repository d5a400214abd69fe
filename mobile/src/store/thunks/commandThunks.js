import { COMMAND_TIMEOUT_MS, validateCommand } from '@komora/domain/commands';
import { toIsoString } from '@komora/domain/time';
import { v4 as createUuid } from 'uuid';
import { serializeApiError } from '../../api/ApiError';
import { deliverCommand, waitForOutcome } from '../../services/commandDeliveryService';
import { fetchCommand, fetchCommandPage } from '../../services/commandService';
import { commandHistoryResource } from '../resources/commandResources';
import { telemetryResource } from '../resources/siteResources';
import { commandResolved, commandSent, selectLatestCommand } from '../slices/commandSlice';
import { selectConnectionStatus } from '../slices/connectionSlice';
import { getServerNowMs } from '../slices/timeSlice';
import { revokeSiteControl } from './siteThunks';

const REQUEST_FIELDS = ['type', 'powerKW', 'durationMin', 'mode', 'socMin', 'socMax'];

/** The timeout can hide a result: its reply was lost, or the system paused the app's timers. */
function adoptLateResult({ siteId, id }) {
  return async (dispatch, _getState, { api }) => {
    const command = await fetchCommand(api, id).catch(() => null);
    if (['confirmed', 'rejected'].includes(command?.status)) {
      dispatch(commandResolved({ ...command, siteId, id }));
    }
  };
}

function handleOutcome({ siteId, id, outcome }) {
  return async (dispatch, getState, { crashReporter, haptics }) => {
    const command = selectLatestCommand(getState(), siteId);
    const hasSignedOut = command?.id !== id;
    if (hasSignedOut) {
      return;
    }

    dispatch(commandResolved({ siteId, id, ...outcome }));
    haptics.trigger(outcome.status === 'confirmed' ? 'success' : 'error');
    if (outcome.status !== 'confirmed') {
      crashReporter.captureCommandFailure({
        type: command.request.type,
        status: outcome.status,
        reason: outcome.reason,
      });
    }
    if (outcome.reason === 'FORBIDDEN') {
      dispatch(revokeSiteControl(siteId));
    }
    await Promise.all([
      dispatch(telemetryResource.fetchData(siteId)),
      dispatch(commandHistoryResource.fetchData(siteId)),
      outcome.status === 'timedOut' && dispatch(adoptLateResult({ siteId, id })),
    ]);
  };
}

/** `request` is `{type, ...parameters}`. Ignored offline and while the site has a pending command. */
export function sendCommand(site, request) {
  return async (dispatch, getState, { api, clock, haptics }) => {
    const state = getState();
    const siteId = site.id;
    if (
      selectConnectionStatus(state) !== 'connected' ||
      selectLatestCommand(state, siteId)?.status === 'pending'
    ) {
      return;
    }

    const id = createUuid();
    const nowMs = getServerNowMs(state, clock);
    dispatch(commandSent({ siteId, id, request }));

    const telemetry = telemetryResource.selectData(state, siteId);
    const violation = validateCommand(request, { site, telemetry, nowMs });
    if (violation) {
      dispatch(
        commandResolved({
          siteId,
          id,
          status: 'rejected',
          reason: violation.code,
          reasonParams: violation.params,
        }),
      );
      haptics.trigger('error');
      return;
    }

    const command = { ...request, id, expiresAt: toIsoString(nowMs + COMMAND_TIMEOUT_MS) };
    const outcome = await deliverCommand(api, { siteId, command });
    await dispatch(handleOutcome({ siteId, id, outcome }));
  };
}

/** Follows the user's pending command among `commands`: one sent before the app was closed. */
export function resumePendingCommand(commands) {
  return async (dispatch, getState, { api, clock }) => {
    const state = getState();
    const command = commands.find(
      ({ status, createdBy }) => status === 'pending' && createdBy?.id === state.session.userId,
    );
    if (!command) {
      return;
    }
    const { siteId, id, expiresAt } = command;
    const latestCommand = selectLatestCommand(state, siteId);
    if (latestCommand?.id === id || latestCommand?.status === 'pending') {
      return;
    }

    const request = Object.fromEntries(REQUEST_FIELDS.map(field => [field, command[field]]));
    dispatch(commandSent({ siteId, id, request }));
    const timeoutMs = Date.parse(expiresAt) - getServerNowMs(state, clock);
    const outcome = await waitForOutcome(api, { commandId: id, timeoutMs });
    await dispatch(handleOutcome({ siteId, id, outcome }));
  };
}

/**
 * Sends the site's timed-out command again under a new id, validated against fresh telemetry.
 * Nothing is sent if the first attempt turns out to have a result.
 */
export function retryCommand(site) {
  return async (dispatch, getState) => {
    const command = selectLatestCommand(getState(), site.id);
    await Promise.all([
      dispatch(telemetryResource.fetchData(site.id)),
      dispatch(adoptLateResult({ siteId: site.id, id: command.id })),
    ]);
    if (selectLatestCommand(getState(), site.id) === command) {
      await dispatch(sendCommand(site, command.request));
    }
  };
}

/** Appends the next page to the history. Resolves to null, or to the serialised error. */
export function loadEarlierCommands(siteId) {
  return async (dispatch, getState, { api }) => {
    const { items, nextCursor } = commandHistoryResource.selectData(getState(), siteId);
    try {
      const page = await fetchCommandPage(api, { siteId, cursor: nextCursor });
      dispatch(
        commandHistoryResource.setData(siteId, { ...page, items: [...items, ...page.items] }),
      );
      return null;
    } catch (error) {
      return serializeApiError(error);
    }
  };
}
