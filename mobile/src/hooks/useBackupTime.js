import { selectBackupTimeMs } from '../store/selectors/outageSelectors';
import useFocusedSelector from './useFocusedSelector';
import useLoadProfile from './useLoadProfile';

/** `backupTimeMs` is null while the SOC or the load profile is unknown. */
export default function useBackupTime() {
  const { isLearning } = useLoadProfile();
  return { backupTimeMs: useFocusedSelector(selectBackupTimeMs), isLearning };
}
