import type { DeviceToken } from '@petik/domain';
import { z } from 'zod';

import type { PushSender } from '../core/dependencies';

const DEFAULT_TIMEOUT_MS = 5_000;
/** The channel that the app creates when it registers. */
const ANDROID_CHANNEL_ID = 'orders';

export interface PushRelaySettings {
  /** The full address of gorush's `/api/push`. */
  url: string;
  /** One of gorush's `api.auth.tokens`. */
  bearerToken: string;
  /** The iOS bundle identifier. */
  apnsTopic: string;
}

/** With `core.sync` on, gorush answers 200 even when delivery fails, and lists the failures in `logs`. */
const relayResponseSchema = z.object({ logs: z.array(z.object({ error: z.string() })).nullish() });

/** `topic` is for iOS only: on Android, gorush would also broadcast the message to the FCM topic of that name. */
function getPlatformFields(platform: DeviceToken['platform'], apnsTopic: string) {
  return platform === 'ios'
    ? { platform: 1, topic: apnsTopic, push_type: 'alert' }
    : { platform: 2, android: { notification: { channel_id: ANDROID_CHANNEL_ID } } };
}

export function createRelayPushSender(
  getSettings: () => PushRelaySettings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PushSender {
  return {
    async send({ token, platform }, title, body, data) {
      const { url, bearerToken, apnsTopic } = getSettings();
      const notification = {
        tokens: [token],
        title,
        message: body,
        data,
        priority: 'high',
        sound: 'default',
        ...getPlatformFields(platform, apnsTopic),
      };
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${bearerToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`Push relay returned HTTP status ${response.status}`);

      const failure = relayResponseSchema.parse(await response.json()).logs?.[0];
      if (failure)
        throw new Error(`Push relay could not deliver to platform "${platform}": ${failure.error}`);
    },
  };
}
