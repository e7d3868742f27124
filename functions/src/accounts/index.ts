import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { applyForBusiness } from './applyForBusiness';
import { createProfile } from './createProfile';
import { registerDeviceToken, unregisterDeviceToken } from './deviceTokens';
import { requestCode } from './requestCode';
import { reviewBusiness } from './reviewBusiness';
import { setContractPrice } from './setContractPrice';
import { syncRoleClaim } from './syncRoleClaim';
import { verifyCode } from './verifyCode';

export function createAccountFunctions(dependencies: Dependencies) {
  const { signIn, push } = dependencies.secretBindings;
  return {
    requestCode: createCallable(dependencies, 'requestCode', requestCode, { secrets: signIn }),
    verifyCode: createCallable(dependencies, 'verifyCode', verifyCode, { secrets: signIn }),
    createProfile: createCallable(dependencies, 'createProfile', createProfile),
    syncRoleClaim: createCallable(dependencies, 'syncRoleClaim', syncRoleClaim),
    applyForBusiness: createCallable(dependencies, 'applyForBusiness', applyForBusiness),
    reviewBusiness: createCallable(dependencies, 'reviewBusiness', reviewBusiness, { secrets: push }),
    setContractPrice: createCallable(dependencies, 'setContractPrice', setContractPrice),
    registerDeviceToken: createCallable(dependencies, 'registerDeviceToken', registerDeviceToken),
    unregisterDeviceToken: createCallable(dependencies, 'unregisterDeviceToken', unregisterDeviceToken),
  };
}
