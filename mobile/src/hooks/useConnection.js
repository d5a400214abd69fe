import { useSelector } from 'react-redux';
import { selectConnectionStatus } from '../store/slices/connectionSlice';

export default function useConnection() {
  const connectionStatus = useSelector(selectConnectionStatus);
  return { connectionStatus, isConnected: connectionStatus === 'connected' };
}
