import { Platform } from 'react-native';
import type { PermissionResponse } from 'expo';
import type { PermissionAdapter, SystemState } from '../states';

interface NativePermission<Answer> {
  get(): Promise<Answer>;
  request(): Promise<Answer>;
  /** The state, when the answer settles it. Nothing for a permission that is simply not granted. */
  interpret(answer: Answer): Promise<SystemState | undefined>;
}

/** Adds what iOS and Android each mean by a refusal. */
export function phoneAdapter<Answer extends PermissionResponse>(
  native: NativePermission<Answer>,
): PermissionAdapter {
  // Android also says "cannot ask again" after a dismissed dialog or a lapsed one-time grant,
  // so there it is believed only once a request has been refused since the app started.
  let refused = false;

  async function stateOf(answer: Answer, requested: boolean): Promise<SystemState> {
    const settled = await native.interpret(answer);
    refused = !settled && (refused || requested);
    if (settled) return settled;
    const final = Platform.OS === 'android' ? refused && !answer.canAskAgain : answer.status === 'denied';
    return final ? { kind: 'blocked' } : { kind: 'askable', declined: refused };
  }

  return {
    read: async () => stateOf(await native.get(), false),
    request: async () => stateOf(await native.request(), true),
  };
}
