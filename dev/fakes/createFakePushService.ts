import type {
  KeyValueStorage,
  PushMessage,
  PushPermissionStatus,
  PushService,
} from '../../mobile/src/services/types';
import type { SentPush } from '../server/messages';

const TOKEN_KEY = 'petik.dev.pushToken';
const PERMISSION_KEY = 'petik.dev.pushPermission';
const POLL_INTERVAL_MS = 1000;

type PushHandler = (message: PushMessage) => void;

type FakePushOptions = { developmentServerUrl: string; storage: KeyValueStorage; createId(): string };

/**
 * Receives the pushes that the development server has recorded for this device's token.
 * Storing "denied" under PERMISSION_KEY refuses permission, and `tapPush` stands in for tapping a notification.
 */
export function createFakePushService({
  developmentServerUrl,
  storage,
  createId,
}: FakePushOptions): PushService & { tapPush: PushHandler } {
  const tapHandlers = new Set<PushHandler>();

  async function getPermissionStatus(): Promise<PushPermissionStatus> {
    const status = await storage.getItem(PERMISSION_KEY);
    return status === 'granted' || status === 'denied' ? status : 'undetermined';
  }

  async function fetchPushes(afterId: number): Promise<SentPush[]> {
    const token = await storage.getItem(TOKEN_KEY);
    if (!token) return [];
    const url = `${developmentServerUrl}/api/pushes?token=${token}&afterId=${afterId}`;
    // An offline phone receives nothing until it is back online.
    const response = await fetch(url).catch(() => null);
    return response?.ok ? response.json() : [];
  }

  return {
    platform: 'android',
    getPermissionStatus,

    async register() {
      if ((await getPermissionStatus()) === 'denied') return null;
      const token = (await storage.getItem(TOKEN_KEY)) ?? createId();
      await storage.setItem(PERMISSION_KEY, 'granted');
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },

    unregister: () => storage.multiRemove([TOKEN_KEY]),

    onReceive(handler) {
      const subscribedAt = Date.now();
      let lastPushId = 0;
      const timer = setInterval(async () => {
        for (const { id, sentAt, title, body, orderId } of await fetchPushes(lastPushId)) {
          if (id > lastPushId && sentAt >= subscribedAt) handler({ title, body, orderId });
          lastPushId = Math.max(lastPushId, id);
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },

    onTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },

    tapPush: (message) => tapHandlers.forEach((handler) => handler(message)),
  };
}
