import HistoryScreen from '../../screens/History/HistoryScreen';
import TemperatureScreen from '../../screens/Temperature/TemperatureScreen';

export default { Temperature: TemperatureScreen, History: HistoryScreen };
