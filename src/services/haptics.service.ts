import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types/services.type';

export const haptics: Haptics = {
  triggerFeedback: kind =>
    trigger(kind === 'success' ? 'notificationSuccess' : 'selection'),
};
