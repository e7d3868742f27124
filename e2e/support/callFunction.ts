import type { CallableName, CallableRequest, CallableResult } from '@petik/domain';
import { LOOPBACK_HOST, getFunctionsUrl } from '../../dev/settings';
import { signIn } from './createStorageState';
import type { Login } from './windowOptions';

/** Sends one request in the callable protocol, and returns its `result`. */
export async function postCallable<Result>(url: string, request: unknown, idToken: string): Promise<Result> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${idToken}` },
    body: JSON.stringify({ data: request }),
  });
  if (!response.ok)
    throw new Error(`${url} answered with status ${response.status}: ${await response.text()}`);
  const { result } = (await response.json()) as { result: Result };
  return result;
}

/** Calls a function in the emulator as `user`, as the app does. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  user: Login,
): Promise<CallableResult<Name>> {
  const { idToken } = await signIn(user);
  return postCallable(`${getFunctionsUrl(LOOPBACK_HOST)}/${name}`, request, idToken);
}
