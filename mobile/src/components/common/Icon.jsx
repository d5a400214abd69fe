import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import useColors from '../../hooks/useColors';

/** A decorative icon, hidden from screen readers. `color` is a theme token. */
export default function Icon({ name, size = 22, color = 'primary' }) {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
