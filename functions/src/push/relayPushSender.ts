import type { PushSender } from '../core/dependencies';

const GORUSH_PLATFORMS = { ios: 1, android: 2 };

export function createRelayPushSender(getRelayUrl: () => string): PushSender {
  return {
    async send({ token, platform }, title, body, data) {
      const notification = {
        tokens: [token],
        platform: GORUSH_PLATFORMS[platform],
        title,
        message: body,
        data,
      };
      const response = await fetch(getRelayUrl(), {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
      });
      if (!response.ok) throw new Error(`Push relay returned HTTP status ${response.status}`);
    },
  };
}
