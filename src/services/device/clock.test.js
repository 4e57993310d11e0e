import { AppState } from 'react-native';
import { deviceClock } from './clock';

beforeEach(() => jest.clearAllMocks());

describe('subscribeToForeground', () => {
  test.each([
    { statuses: ['active', 'background', 'active'], expected: [false, true] },
    { statuses: ['active', 'inactive', 'background'], expected: [false] },
    { statuses: ['active', 'inactive', 'active'], expected: [] },
    { statuses: ['background', 'active'], expected: [true] },
  ])('emits $expected for $statuses', ({ statuses, expected }) => {
    const [initialStatus, ...laterStatuses] = statuses;
    AppState.currentState = initialStatus;
    const listener = jest.fn();
    deviceClock.subscribeToForeground(listener);
    const [, emitStatus] = AppState.addEventListener.mock.lastCall;

    laterStatuses.forEach(status => emitStatus(status));

    expect(listener.mock.calls.flat()).toEqual(expected);
  });

  test('returns a function that removes the subscription', () => {
    const unsubscribe = deviceClock.subscribeToForeground(jest.fn());
    const subscription = AppState.addEventListener.mock.results[0].value;

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
