/* eslint-env jest */
import { flushPromises } from './testApp';

export const NOT_PREMIUM = { premium: false, plan: 'none', expiresAt: null };
export const LIFETIME = { premium: true, plan: 'lifetime', expiresAt: null };

/** Leaves the next call of `method` unanswered. Returns the function that answers it, with a value or an error. */
export function deferAnswer(billing, method) {
  let settleCall;
  const call = new Promise((resolve, reject) => {
    settleCall = answer =>
      answer instanceof Error ? reject(answer) : resolve(answer);
  });
  jest.spyOn(billing, method).mockReturnValueOnce(call);
  return answer => {
    settleCall(answer);
    return flushPromises();
  };
}
