import { callableContracts } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { getImageResponse } from '../../src/images/getImageResponse';
import { signPaymentCallback } from '../../src/payments/callbackSignature';
import { handlePaymentCallback } from '../../src/payments/handlePaymentCallback';
import { createTestBackend, TEST_PAYMENT_CALLBACK_KEY } from '../support/testBackend';
import { FAULTS, listMalformedRequests } from './malformedRequests';
import { createSampleShop } from './sampleShop';

it('deploys no function that these tests do not know', async () => {
  const { functions } = await createTestBackend();

  expect(
    Object.keys(functions)
      .filter((name) => !(name in callableContracts))
      .sort(),
  ).toEqual([
    'confirmScheduledOrders',
    'expireUnpaidOrders',
    'paymentCallback',
    'productImage',
    'sendStatusPush',
    'updateMonthlySpending',
  ]);
});

describe('paymentCallback', () => {
  const callback = { reference: 'to-report', transactionId: 'bank-1', status: 'paid', amountSen: 4300 };

  function buildRequest(body: unknown, key = TEST_PAYMENT_CALLBACK_KEY) {
    const rawBody = Buffer.from(JSON.stringify(body) ?? '');
    return { method: 'POST', rawBody, signature: signPaymentCallback(rawBody, key) };
  }

  it('refuses a missing, foreign or oversized signature, and changes nothing', async () => {
    const { dependencies, readEffects } = await createSampleShop();
    const effectsBefore = await readEffects();
    const signatures = ['', buildRequest(callback, 'other-key').signature, 'a'.repeat(10_000)];

    const responses = await Promise.all(
      signatures.map((signature) =>
        handlePaymentCallback(dependencies, { ...buildRequest(callback), signature }),
      ),
    );

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([401, 401, 401]);
    expect(await readEffects()).toEqual(effectsBefore);
  });

  it('refuses every kind of malformed value in a signed body, and changes nothing', async () => {
    const { dependencies, readEffects } = await createSampleShop();
    const effectsBefore = await readEffects();
    const bodies = Object.keys(FAULTS).flatMap((fault) => listMalformedRequests(callback, fault));

    const responses = await Promise.all(
      bodies.map(({ request }) => handlePaymentCallback(dependencies, buildRequest(request))),
    );

    expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([400]));
    expect(await readEffects()).toEqual(effectsBefore);
  });
});

describe('productImage', () => {
  it('answers a malformed path with 404, and changes nothing', async () => {
    const { database, readEffects } = await createSampleShop();
    const effectsBefore = await readEffects();
    const paths = [
      '',
      '/-1/grid.webp',
      '/../users/business/grid.webp',
      `/${'0'.repeat(64)}/a/grid.webp`,
      `/${'0'.repeat(10_000)}/grid.webp`,
    ];

    const responses = await Promise.all(paths.map((path) => getImageResponse(database, path)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([404]));
    expect(await readEffects()).toEqual(effectsBefore);
  });
});
