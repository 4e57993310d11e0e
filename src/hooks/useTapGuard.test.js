import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { setControlOffset, touchControl } from '../../test/support/touches';
import { Touchable } from '../components/atoms/Touchable';

const onPress = jest.fn();

/** A control named "repeatable" has `isRepeatable`. */
function createControls(...names) {
  return (
    <View>
      {names.map(name => (
        <Touchable
          key={name}
          testID={name}
          isRepeatable={name === 'repeatable'}
          onPress={() => onPress(name)}
        />
      ))}
    </View>
  );
}

function tapAfter(delayMs, name, touch) {
  act(() => jest.advanceTimersByTime(delayMs));
  touchControl(screen.getByTestId(name), touch);
}

const getPressedNames = () => onPress.mock.calls.flat();

beforeAll(() => jest.useFakeTimers());
beforeEach(() => onPress.mockClear());

describe('taps on one control', () => {
  test.each([
    [150, 1],
    [349, 1],
    [350, 2],
  ])('%d ms apart act %d times', (intervalMs, expectedCount) => {
    render(createControls('skip'));

    tapAfter(1000, 'skip');
    tapAfter(intervalMs, 'skip');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test('all count if it is repeatable', () => {
    render(createControls('repeatable'));

    [1000, 100, 100, 100].forEach(delayMs => tapAfter(delayMs, 'repeatable'));

    expect(onPress).toHaveBeenCalledTimes(4);
  });

  test('are timed from the last one that counted', () => {
    render(createControls('skip'));

    [1000, 200, 200].forEach(delayMs => tapAfter(delayMs, 'skip'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('are timed by the touch screen, however late they are delivered', () => {
    render(createControls('skip'));
    tapAfter(1000, 'skip');

    tapAfter(900, 'skip', { timestamp: Date.now() + 150 });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('a second tap, 150 ms after the first', () => {
  test.each([
    ['replaced the first', ['first'], ['second']],
    ['covered the first', ['first'], ['first', 'second']],
    ['was under the first', ['first', 'second'], ['second']],
  ])('is dropped on a control that %s', (_, namesBefore, namesAfter) => {
    render(createControls(...namesBefore));
    tapAfter(1000, 'first');
    screen.rerender(createControls(...namesAfter));

    tapAfter(150, 'second', { pageX: 12 });

    expect(getPressedNames()).toEqual(['first']);
  });

  test('is dropped on a repeatable control that has just appeared', () => {
    render(createControls('first'));
    tapAfter(1000, 'first');
    screen.rerender(createControls('repeatable'));

    tapAfter(150, 'repeatable');

    expect(getPressedNames()).toEqual(['first']);
  });

  test('is dropped if the first tap moved the layout', () => {
    render(createControls('toggle', 'second'));
    tapAfter(1000, 'toggle');
    setControlOffset('toggle', 200);

    tapAfter(150, 'second');

    expect(getPressedNames()).toEqual(['toggle']);
  });

  test('counts on the adjacent edge of a control that was already there', () => {
    render(createControls('first', 'second'));
    tapAfter(1000, 'first');

    tapAfter(150, 'second', { pageX: 4 });

    expect(getPressedNames()).toEqual(['first', 'second']);
  });

  test('counts on a new control somewhere else', () => {
    render(createControls('first'));
    tapAfter(1000, 'first');
    screen.rerender(createControls('second'));

    tapAfter(150, 'second', { pageY: 100 });

    expect(getPressedNames()).toEqual(['first', 'second']);
  });
});

test.each([
  [100, ['first']],
  [400, ['first', 'second']],
])(
  'a tap %d ms after a timer replaced the screen leaves the presses %j',
  (delayMs, expectedNames) => {
    render(createControls('first'));
    tapAfter(1000, 'first');
    act(() => jest.advanceTimersByTime(5000));
    screen.rerender(createControls('second'));

    tapAfter(delayMs, 'second', { pageY: 300 });

    expect(getPressedNames()).toEqual(expectedNames);
  },
);

test('a slow double tap is dropped on a control that appeared just before its second tap', () => {
  render(createControls('first'));
  tapAfter(1000, 'first');
  act(() => jest.advanceTimersByTime(300));
  screen.rerender(createControls('second'));

  tapAfter(150, 'second');

  expect(getPressedNames()).toEqual(['first']);
});

test('a screen reader can press a new control at once', () => {
  render(createControls('first'));
  tapAfter(1000, 'first');
  screen.rerender(createControls('second'));

  fireEvent(screen.getByTestId('second'), 'click', { nativeEvent: {} });

  expect(getPressedNames()).toEqual(['first', 'second']);
});
