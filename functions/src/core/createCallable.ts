import {
  callableContracts,
  type CallableName,
  type CallableResult,
  FUNCTIONS_REGION,
  type OperationRequest,
  type OperationResult,
} from '@petik/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { type CallableOptions, HttpsError, onCall } from 'firebase-functions/v2/https';

import { authorizeCaller, type CallerByAccess } from './authorizeCaller';
import type { Dependencies } from './dependencies';

const MAX_REPORTED_ISSUE_COUNT = 20;

export interface OperationContext<Name extends CallableName> {
  request: OperationRequest<Name>;
  caller: CallerByAccess[(typeof callableContracts)[Name]['access']];
  dependencies: Dependencies;
}

/** Reports lasting contention as `aborted`, which the app answers by sending the same request again. */
function rethrowForClient(error: unknown): never {
  const isAborted = error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;
  throw isAborted
    ? new HttpsError('aborted', 'Every attempt of the transaction was aborted by contention')
    : error;
}

/** Wraps an operation in a callable that enforces the access rule and request schema of its contract. */
export function createCallable<Name extends CallableName>(
  dependencies: Dependencies,
  name: Name,
  runOperation: (context: OperationContext<Name>) => Promise<OperationResult<Name>>,
  options: CallableOptions = {},
) {
  const { access, requestSchema } = callableContracts[name];

  return onCall<unknown, Promise<CallableResult<Name>>>(
    { region: FUNCTIONS_REGION, ...options },
    async ({ auth, data }) => {
      const authorization = await authorizeCaller(dependencies.database, access, auth ?? null);
      if (authorization.kind !== 'authorized') return authorization;

      const parsedRequest = requestSchema.safeParse(data);
      if (!parsedRequest.success) {
        const issues = parsedRequest.error.issues
          .slice(0, MAX_REPORTED_ISSUE_COUNT)
          .map(({ path, message }) => ({ path: path.join('.'), message }));
        return { kind: 'invalidRequest', issues };
      }

      // TypeScript cannot relate `access` and `requestSchema` back to the generic `Name`.
      const context = { request: parsedRequest.data, caller: authorization.caller, dependencies };
      return runOperation(context as OperationContext<Name>).catch(rethrowForClient);
    },
  );
}
