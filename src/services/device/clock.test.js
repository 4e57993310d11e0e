import { AppState } from 'react-native';
import { deviceClock } from './clock';

beforeEach(() => jest.clearAllMocks());

describe('subscribeToForeground', () => {
  test.each([
    { statuses: ['background', 'active'] },
    { statuses: ['inactive', 'active'] },
    { statuses: ['inactive', 'background', 'active'] },
  ])('emits false then true for $statuses', ({ statuses }) => {
    const listener = jest.fn();
    deviceClock.subscribeToForeground(listener);
    const [, emitStatus] = AppState.addEventListener.mock.lastCall;

    statuses.forEach(status => emitStatus(status));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('returns a function that removes the subscription', () => {
    const unsubscribe = deviceClock.subscribeToForeground(jest.fn());
    const subscription = AppState.addEventListener.mock.results[0].value;

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
