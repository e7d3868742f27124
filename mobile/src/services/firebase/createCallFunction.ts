import type { CallableName, CallableRequest, CallableResult } from '@petik/domain';
import { FunctionsError, httpsCallableFromURL, type Functions } from 'firebase/functions';

import type { AuthService, CallFailure, CallFunction } from '../types';

const MAX_ATTEMPT_COUNT = 3;

function isNetworkError({ code, cause }: FunctionsError): boolean {
  // The SDK reports a failed `fetch` as `internal`, with that failure as the cause.
  if (code === 'functions/internal') return cause !== undefined;
  return code === 'functions/unavailable' || code === 'functions/deadline-exceeded';
}

export function createCallFunction(
  functions: Functions,
  functionsUrl: string,
  auth: AuthService,
): CallFunction {
  async function sendRequest<Result>(
    name: CallableName,
    request: unknown,
    attemptCount = 1,
  ): Promise<Result | CallFailure> {
    const callable = httpsCallableFromURL<unknown, Result>(functions, `${functionsUrl}/${name}`);
    try {
      // The SDK would send an undefined property as null, which an optional field rejects.
      return (await callable(JSON.parse(JSON.stringify(request)))).data;
    } catch (error) {
      if (!(error instanceof FunctionsError)) return { kind: 'serverError' };
      if (error.code === 'functions/aborted' && attemptCount < MAX_ATTEMPT_COUNT) {
        return sendRequest(name, request, attemptCount + 1);
      }
      return isNetworkError(error) ? { kind: 'networkError' } : { kind: 'serverError' };
    }
  }

  return async <Name extends CallableName>(name: Name, request: CallableRequest<Name>) => {
    const result = await sendRequest<CallableResult<Name>>(name, request);
    if (result.kind !== 'forbidden') return result;

    // The role claim is stale for up to an hour after the server changes it.
    const refreshResult = await auth.refreshToken().catch(() => null);
    return refreshResult?.kind === 'ok' ? sendRequest<CallableResult<Name>>(name, request) : result;
  };
}
