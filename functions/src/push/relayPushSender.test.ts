import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { DeviceToken } from '@petik/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createRelayPushSender } from './relayPushSender';

const SUCCESS_BODY = JSON.stringify({ success: 'ok', counts: 1, logs: [] });

/** Stands in for gorush on a loopback port of the test's own. */
async function startRelay(respond: (response: ServerResponse) => void, timeoutMs?: number) {
  const requests: { authorization?: string; body: unknown }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/push`;
  const sender = createRelayPushSender(
    () => ({ url, bearerToken: 'relay-token', apnsTopic: 'my.petik.app' }),
    timeoutMs,
  );
  const sendPush = (platform: DeviceToken['platform']) =>
    sender.send({ userId: 'test-user', token: 'device-token', platform }, 'Title', 'Body', {
      orderId: 'PK7M4Q2X',
    });
  return { requests, sendPush };
}

describe('createRelayPushSender', () => {
  const commonFields = {
    tokens: ['device-token'],
    title: 'Title',
    message: 'Body',
    data: { orderId: 'PK7M4Q2X' },
    priority: 'high',
    sound: 'default',
  };

  it('sends the APNs topic for iOS, with the bearer token', async () => {
    const { requests, sendPush } = await startRelay((response) => response.end(SUCCESS_BODY));

    await sendPush('ios');

    const notification = { ...commonFields, platform: 1, topic: 'my.petik.app', push_type: 'alert' };
    expect(requests).toEqual([
      { authorization: 'Bearer relay-token', body: { notifications: [notification] } },
    ]);
  });

  it('sends the channel, and no topic, for Android', async () => {
    const { requests, sendPush } = await startRelay((response) => response.end(SUCCESS_BODY));

    await sendPush('android');

    const notification = {
      ...commonFields,
      platform: 2,
      android: { notification: { channel_id: 'orders' } },
    };
    expect(requests[0]?.body).toEqual({ notifications: [notification] });
  });

  it('throws for an HTTP error', async () => {
    const { sendPush } = await startRelay((response) => response.writeHead(401).end());

    await expect(sendPush('ios')).rejects.toThrow('HTTP status 401');
  });

  it('throws for a delivery failure listed in a 200 response', async () => {
    const logs = [
      { type: 'failed-push', platform: 'ios', token: '*******', message: 'Body', error: 'BadDeviceToken' },
    ];
    const { sendPush } = await startRelay((response) =>
      response.end(JSON.stringify({ success: 'ok', counts: 1, logs })),
    );

    await expect(sendPush('ios')).rejects.toThrow('BadDeviceToken');
  });

  it('throws when the relay does not answer', async () => {
    const { sendPush } = await startRelay(() => undefined, 1);

    await expect(sendPush('ios')).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
