import { expect, it } from 'vitest';

import { listSampleCalls } from './sampleCalls';
import { createSampleShop } from './sampleShop';

/** In production, a function that reads a secret without declaring it gets an empty value. */
it('declares exactly the secrets that each callable uses', async () => {
  const usedSecrets = new Set<string>();
  const shop = await createSampleShop({
    secretBindings: { signIn: ['signIn'], payment: ['payment'], push: ['push'] },
    getSignInCodeKey() {
      usedSecrets.add('signIn');
      return 'test-sign-in-code-key';
    },
    pushSender: { send: async () => void usedSecrets.add('push') },
  });

  for (const { name, request, caller } of listSampleCalls(shop)) {
    usedSecrets.clear();
    await shop.callFunction(name, request as never, caller);

    const { secretEnvironmentVariables: variables } = shop.functions[name].__endpoint;
    const declaredSecrets = Array.isArray(variables) ? variables.map(({ key }) => key) : [];
    expect(declaredSecrets, name).toEqual([...usedSecrets]);
  }
});
