import Toast from 'react-native-toast-message';
import { subscribeToData } from '../../firebase/reads';

/** PushService for the emulators: raises a toast for each new document in `notifications`. */
export function createPushStandIn(client) {
  let handlers = null;
  let stopListening = null;

  function showNotification({ userId, kind, payload }) {
    const data = { ...payload.subject, kind, userId, alertId: payload.alertId };
    if (!handlers?.shouldShow(data)) return;
    Toast.show({
      type: 'info',
      text1: payload.title,
      text2: payload.body,
      onPress: () => handlers?.onOpen(data),
    });
  }

  async function register(userId) {
    stopListening?.();
    const spec = {
      collection: 'notifications',
      where: [['userId', '==', userId]],
      orderBy: [['createdAt', 'desc']],
      limit: 1,
    };
    let previousId;
    const handleSnapshot = ({ data: [latest], isFromCache }) => {
      if (isFromCache) return;
      if (latest && previousId !== undefined && latest.id !== previousId) showNotification(latest);
      previousId = latest?.id ?? null;
    };
    stopListening = subscribeToData(client, spec, handleSnapshot, console.warn);
  }

  return {
    register,
    unregister: async () => stopListening?.(),
    getPermission: async () => 'granted',
    requestPermission: async () => {},
    subscribe(nextHandlers) {
      handlers = nextHandlers;
      return () => {
        handlers = null;
      };
    },
  };
}
