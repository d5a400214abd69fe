import { accountResource, devicesResource, membersResource } from '../resources/accountResources';
import {
  appStateChanged,
  selectConnectionStatus,
  selectHasNetwork,
  selectIsForeground,
} from '../slices/connectionSlice';
import lockReducer from '../slices/lockSlice';
import { trackBackgroundDuration } from '../thunks/lockStateThunks';
import { sendPendingRevocations } from '../thunks/sessionThunks';

// A pending revocation is retried whenever one of these becomes true.
const RETRY_CONDITIONS = [
  selectHasNetwork,
  selectIsForeground,
  state => selectConnectionStatus(state) === 'connected',
];

export default {
  reducers: { lock: lockReducer },
  resources: [accountResource, devicesResource, membersResource],
  listeners: [
    {
      actionCreator: appStateChanged,
      effect: ({ payload }, { dispatch }) => dispatch(trackBackgroundDuration(payload)),
    },
    {
      predicate: (_action, state, previousState) =>
        RETRY_CONDITIONS.some(isMet => isMet(state) && !isMet(previousState)),
      effect: (_action, { dispatch }) => dispatch(sendPendingRevocations()),
    },
  ],
};
