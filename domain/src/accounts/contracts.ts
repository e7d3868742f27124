import { z } from 'zod';

import type { CallableContracts } from '../common/contract';
import {
  createRequiredTextSchema,
  documentIdSchema,
  emailSchema,
  priceSenSchema,
  timestampSchema,
} from '../common/fieldSchemas';
import { localeSchema } from '../common/locale';
import { devicePlatformSchema } from '../users/userSchemas';
import type { ContractPriceIssue } from './businessRules';
import { businessDetailsSchema, contactDetailsSchema, rejectionReasonSchema } from './profileSchemas';
import { type CodeSendRefusal, newPasswordSchema, signInCodeSchema } from './signInRules';

const pushTokenSchema = createRequiredTextSchema(4096);

/** `appliedAt` identifies the version of the application that the reviewer read. */
const reviewTargetShape = { userId: documentIdSchema, appliedAt: timestampSchema };

export const accountContracts = {
  requestCode: {
    access: 'public',
    requestSchema: z.strictObject({ email: emailSchema, locale: localeSchema }),
  },
  verifyCode: {
    access: 'public',
    requestSchema: z.strictObject({
      email: emailSchema,
      code: signInCodeSchema,
      newPassword: newPasswordSchema.nullable(),
    }),
  },
  createProfile: {
    access: 'signedIn',
    requestSchema: z.strictObject({
      ...contactDetailsSchema.shape,
      locale: localeSchema,
      business: businessDetailsSchema.nullable(),
    }),
  },
  syncRoleClaim: { access: 'signedIn', requestSchema: z.strictObject({}) },
  applyForBusiness: { access: 'buyer', requestSchema: businessDetailsSchema },
  reviewBusiness: {
    access: 'staff',
    requestSchema: z.discriminatedUnion('decision', [
      z.strictObject({ ...reviewTargetShape, decision: z.literal('approve') }),
      z.strictObject({
        ...reviewTargetShape,
        decision: z.enum(['reject', 'withdraw']),
        reason: rejectionReasonSchema,
      }),
    ]),
  },
  setContractPrice: {
    access: 'staff',
    requestSchema: z.strictObject({
      userId: documentIdSchema,
      productId: documentIdSchema,
      /** Null removes the contract price. */
      priceSen: priceSenSchema.nullable(),
    }),
  },
  registerDeviceToken: {
    access: 'user',
    requestSchema: z.strictObject({ token: pushTokenSchema, platform: devicePlatformSchema }),
  },
  unregisterDeviceToken: { access: 'signedIn', requestSchema: z.strictObject({ token: pushTokenSchema }) },
} as const satisfies CallableContracts;

export interface AccountResults {
  requestCode: { kind: 'ok' } | CodeSendRefusal | { kind: 'emailFailed' };
  verifyCode:
    | { kind: 'ok'; customToken: string }
    | { kind: 'wrongCode'; remainingAttemptCount: number }
    | { kind: 'expiredCode' }
    | { kind: 'tooManyAttempts' }
    | { kind: 'accountDisabled' };
  createProfile: { kind: 'ok' } | { kind: 'emailNotVerified' };
  syncRoleClaim: { kind: 'ok' } | { kind: 'profileNotFound' };
  applyForBusiness: { kind: 'ok' } | { kind: 'alreadyApproved' } | { kind: 'forbidden' };
  reviewBusiness: { kind: 'ok' } | { kind: 'businessNotFound' } | { kind: 'applicationChanged' };
  setContractPrice:
    | { kind: 'ok' }
    | { kind: 'businessNotFound' }
    | { kind: 'productNotFound' }
    | { kind: ContractPriceIssue };
  registerDeviceToken: { kind: 'ok' };
  unregisterDeviceToken: { kind: 'ok' };
}
