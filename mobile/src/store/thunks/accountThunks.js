import { serializeApiError } from '../../api/ApiError';
import {
  createDeletionRequest,
  deleteDeletionRequest,
  deleteDevice,
  deleteMember,
  updatePassword,
} from '../../services/accountService';
import { accountResource, devicesResource, membersResource } from '../resources/accountResources';

/** The thunk resolves to null on success, otherwise to the serialised error. */
function createWriteThunk(write) {
  return dispatch => dispatch(write).then(() => null, serializeApiError);
}

/** A 404 means that another phone has already removed the item. */
function ignoreNotFound(error) {
  if (error.status !== 404) {
    throw error;
  }
}

function filterCachedList(resource, argument, shouldKeep) {
  return (dispatch, getState) => {
    const items = resource.selectData(getState(), argument);
    if (items) {
      dispatch(resource.setData(argument, items.filter(shouldKeep)));
    }
  };
}

export function revokeDevice(deviceId) {
  return createWriteThunk(async (dispatch, _getState, { api }) => {
    await deleteDevice(api, deviceId).catch(ignoreNotFound);
    dispatch(filterCachedList(devicesResource, undefined, device => device.id !== deviceId));
  });
}

export function removeMember({ siteId, userId }) {
  return createWriteThunk(async (dispatch, _getState, { api }) => {
    await deleteMember(api, { siteId, userId }).catch(ignoreNotFound);
    dispatch(filterCachedList(membersResource, siteId, member => member.userId !== userId));
  });
}

export function changePassword(passwords) {
  return createWriteThunk(async (dispatch, _getState, { api }) => {
    await updatePassword(api, passwords);
    dispatch(filterCachedList(devicesResource, undefined, device => device.current));
  });
}

export function requestDeletion(password) {
  return createWriteThunk(async (dispatch, _getState, { api }) => {
    dispatch(accountResource.setData(undefined, await createDeletionRequest(api, password)));
  });
}

export function cancelDeletion() {
  return createWriteThunk(async (dispatch, _getState, { api }) => {
    dispatch(accountResource.setData(undefined, await deleteDeletionRequest(api)));
  });
}
