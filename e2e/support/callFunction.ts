import type { CallableName, CallableRequest, CallableResult } from '@petik/domain';
import { LOOPBACK_HOST, getFunctionsUrl } from '../../dev/settings';
import { signIn } from './createStorageState';
import type { Login } from './windowOptions';

/** Calls a function in the emulator as `user`, as the app does. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  user: Login,
): Promise<CallableResult<Name>> {
  const { idToken } = await signIn(user);
  const response = await fetch(`${getFunctionsUrl(LOOPBACK_HOST)}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${idToken}` },
    body: JSON.stringify({ data: request }),
  });
  if (!response.ok)
    throw new Error(`${name} answered with status ${response.status}: ${await response.text()}`);
  const { result } = (await response.json()) as { result: CallableResult<Name> };
  return result;
}
