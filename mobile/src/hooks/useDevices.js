import { useDispatch } from 'react-redux';
import { devicesResource } from '../store/resources/accountResources';
import { revokeDevice } from '../store/thunks/accountThunks';
import useResource from './useResource';

export default function useDevices() {
  const dispatch = useDispatch();
  return {
    devices: useResource(devicesResource),
    revokeDevice: deviceId => dispatch(revokeDevice(deviceId)),
  };
}
