import type { CallableName, CallableRequest, CallableResult } from '@petik/domain';

/** After either failure the operation may or may not have run. */
export type CallFailure = { kind: 'networkError' } | { kind: 'serverError' };

export type CallResult<Name extends CallableName> = CallableResult<Name> | CallFailure;

/** Never rejects: every outcome is a result. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallResult<Name>>;
