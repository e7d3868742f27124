import { type CallableAccess, callableContracts, type CallableName } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { changeStaffRole } from '../../scripts/changeStaffRole';
import { listMissingIndexes } from '../support/listMissingIndexes';
import type { TestCaller } from '../support/testBackend';
import { FAULTS, listMalformedRequests } from './malformedRequests';
import { buildSampleCalls, listSampleCalls } from './sampleCalls';
import { createSampleShop, type SampleShop } from './sampleShop';

interface Call {
  name: CallableName;
  request: unknown;
  caller: TestCaller | null;
}

async function getResultKind(shop: SampleShop, { name, request, caller }: Call): Promise<string> {
  return shop.callFunction(name, request as never, caller).then(
    ({ kind }) => kind,
    (error: unknown) => `threw ${String(error)}`,
  );
}

/** Sends the samples of `names` as `caller`, expects that nothing changes, and returns each result's kind. */
async function callWithoutEffect(shop: SampleShop, names: CallableName[], caller: TestCaller | null) {
  const samples = buildSampleCalls(shop);
  const effectsBefore = await shop.readEffects();
  const entries = await Promise.all(
    names.map(async (name) => [name, await getResultKind(shop, { name, request: samples[name][1], caller })]),
  );
  expect(await shop.readEffects()).toEqual(effectsBefore);
  return Object.fromEntries(entries) as Record<string, string>;
}

function listNames(...accesses: CallableAccess[]): CallableName[] {
  return (Object.keys(callableContracts) as CallableName[]).filter((name) =>
    accesses.includes(callableContracts[name].access),
  );
}

function mapToKind(names: CallableName[], kind: string): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, kind]));
}

it('has a sample for every contract, which succeeds on the declared indexes', async () => {
  const shop = await createSampleShop();
  const kindByName: Record<string, string> = {};

  for (const call of listSampleCalls(shop)) kindByName[call.name] = await getResultKind(shop, call);

  expect(kindByName).toEqual(mapToKind(Object.keys(callableContracts) as CallableName[], 'ok'));
  expect(await listMissingIndexes(shop.projectId)).toEqual([]);
});

describe('access', () => {
  it('opens only sign-in, the clock and crash reports to the public', () => {
    expect(listNames('public').sort()).toEqual(['getServerTime', 'reportCrash', 'requestCode', 'verifyCode']);
  });

  it('refuses a signed-out caller', async () => {
    const names = listNames('signedIn', 'user', 'buyer', 'staff');

    expect(await callWithoutEffect(await createSampleShop(), names, null)).toEqual(
      mapToKind(names, 'unauthenticated'),
    );
  });

  it.each(['buyer', 'business', 'newUser'] as const)(
    'refuses the %s every call that the samples make as staff',
    async (callerName) => {
      const shop = await createSampleShop();
      const names = listSampleCalls(shop)
        .filter(({ caller }) => caller === shop.staff)
        .map(({ name }) => name);

      expect(await callWithoutEffect(shop, names, shop[callerName])).toEqual(
        mapToKind(listNames('staff'), 'forbidden'),
      );
    },
  );

  it("refuses staff the buyers' calls", async () => {
    const shop = await createSampleShop();

    expect(await callWithoutEffect(shop, [...listNames('buyer'), 'deleteAccount'], shop.staff)).toEqual({
      ...mapToKind(listNames('buyer'), 'forbidden'),
      deleteAccount: 'staffAccount',
    });
  });

  it("hides a buyer's orders and device from another buyer", async () => {
    const shop = await createSampleShop();
    const expectedKinds = {
      cancelOrder: 'orderNotFound',
      reportPayment: 'orderNotFound',
      exportInvoice: 'notFound',
      exportStatement: 'noOrders',
      unregisterDeviceToken: 'ok',
    };

    expect(
      await callWithoutEffect(shop, Object.keys(expectedKinds) as CallableName[], shop.business),
    ).toEqual(expectedKinds);
  });

  it("refuses a revoked staff member's unexpired token", async () => {
    const shop = await createSampleShop();
    const email = 'staff@example.com';
    await shop.dependencies.auth.createUser({ uid: shop.staff.uid, email });
    await changeStaffRole(shop.dependencies, { action: 'revoke', email });
    const names = listNames('user', 'buyer', 'staff');

    expect(await callWithoutEffect(shop, names, shop.staff)).toEqual(mapToKind(names, 'forbidden'));
  });

  it("lets a deleted user's unexpired token change nothing", async () => {
    const shop = await createSampleShop();
    await shop.dependencies.auth.updateUser(shop.leavingBuyer.uid, {
      email: 'leaving@example.com',
      emailVerified: true,
    });
    await shop.callFunction('deleteAccount', {}, shop.leavingBuyer);

    expect(
      await callWithoutEffect(shop, listNames('signedIn', 'user', 'buyer', 'staff'), shop.leavingBuyer),
    ).toEqual({
      ...mapToKind(listNames('user', 'buyer', 'staff'), 'forbidden'),
      createProfile: 'emailNotVerified',
      syncRoleClaim: 'profileNotFound',
      deleteAccount: 'ok',
      unregisterDeviceToken: 'ok',
    });
  });
});

describe('input', () => {
  it.each(Object.keys(FAULTS))('refuses %s values in every field, and changes nothing', async (fault) => {
    const shop = await createSampleShop();
    const effectsBefore = await shop.readEffects();
    const calls = listSampleCalls(shop).flatMap((sample) =>
      listMalformedRequests(sample.request, fault).map((malformed) => ({ ...sample, ...malformed })),
    );

    const results = await Promise.all(
      calls.map(async (call) => `${call.name} ${call.path}: ${await getResultKind(shop, call)}`),
    );

    expect(results).not.toHaveLength(0);
    expect(results.filter((result) => !/: (invalidRequest|fileRejected)$/.test(result))).toEqual([]);
    expect(await shop.readEffects()).toEqual(effectsBefore);
  });

  it('keeps slashes in free text out of document paths', async () => {
    const shop = await createSampleShop();
    const payment = { ...buildSampleCalls(shop).recordPayment[1], transactionId: 'FPX/2027/1' };

    await shop.callFunction('recordPayment', payment, shop.staff);
    const registration = await shop.callFunction(
      'registerDeviceToken',
      { token: 'a/b', platform: 'ios' },
      shop.buyer,
    );

    expect(await shop.listPayments(payment.orderId)).toMatchObject([{ transactionId: 'FPX/2027/1' }]);
    expect(registration).toEqual({ kind: 'ok' });
  });
});
