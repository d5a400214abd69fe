import { useTheme } from 'react-native-paper';

export default function useColors() {
  return useTheme().colors;
}
