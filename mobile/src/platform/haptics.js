import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
};

export const haptics = {
  trigger: kind => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};
