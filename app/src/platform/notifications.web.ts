import type { SystemNotices } from './notifications';

// Safari on iOS has no such class, and Chrome on Android allows only a service worker to construct it.
const permission = (): NotificationPermission =>
  'Notification' in window && !navigator.userAgent.includes('Android') ? Notification.permission : 'denied';

export const systemNotices: SystemNotices = {
  canAsk: () => permission() === 'default',
  ask: () => Notification.requestPermission(),
  show({ tag, title, body, onPress }) {
    if (permission() !== 'granted' || document.hasFocus()) return;
    const notification = new Notification(title, { tag, body });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onPress();
    };
  },
};
