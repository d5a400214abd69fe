import { Platform } from 'react-native';

/** Names the model for the list of signed-in devices, without the name that its owner gave it. */
export function getDeviceName() {
  if (Platform.OS === 'ios') {
    return `iPhone, iOS ${Platform.Version}`;
  }
  const { Manufacturer: manufacturer, Model: model } = Platform.constants;
  return model.toLowerCase().startsWith(manufacturer.toLowerCase())
    ? model
    : `${manufacturer} ${model}`;
}
