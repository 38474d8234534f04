import Toast from 'react-native-toast-message';
import { speakText } from '../platform/speech';
import { getSession } from './sessionStore';

export function showToast(title, { message, icon = 'checkmark-circle', tone = 'green' } = {}) {
  Toast.show({ text1: title, text2: message, props: { icon, tone } });
}

/**
 * Reports a failed action, and reads `title` aloud to a child. `error.message` must be written for
 * users, as an ApiError's is.
 */
export function showErrorToast(title, error) {
  showToast(title, { message: error?.message, icon: 'alert-circle', tone: 'amber' });
  if (getSession()?.user.kind === 'child') speakText(`${title}. Ask a grown-up to help.`);
}
