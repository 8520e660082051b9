import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { AudioPlayer } from './AudioPlayer';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek: mockSeek }));
    return <View testID="video" {...props} />;
  };
});

function renderPlayer(props) {
  render(<AudioPlayer url="https://host.example/a" isPlaying={false} rate={1} {...props} />);
  return screen.getByTestId('video');
}

test('plays the URL at the given rate, also in silent mode', () => {
  expect(renderPlayer({ isPlaying: true, rate: 0.75 }).props).toMatchObject({
    source: { uri: 'https://host.example/a' },
    paused: false,
    rate: 0.75,
    ignoreSilentSwitch: 'ignore',
  });
});

test.each([
  ['onLoad', { duration: 42.5, currentTime: 0 }, [42.5]],
  ['onProgress', { currentTime: 3.25, playableDuration: 9 }, [3.25]],
  ['onEnd', undefined, []],
  ['onError', { error: { errorString: 'Source error' } }, []],
])('forwards %s', (eventName, event, expectedArguments) => {
  const handler = jest.fn();
  fireEvent(renderPlayer({ [eventName]: handler }), eventName, event);
  expect(handler.mock.calls).toEqual([expectedArguments]);
});

test.each([
  ['audioBecomingNoisy', undefined, 1],
  ['audioFocusChanged', { hasAudioFocus: false }, 1],
  ['audioFocusChanged', { hasAudioFocus: true }, 0],
])('reports %s with %j as %i interruptions', (eventName, event, expectedCount) => {
  const onInterrupt = jest.fn();
  fireEvent(renderPlayer({ onInterrupt }), eventName, event);
  expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
});

test('reports an interruption when the app becomes inactive', () => {
  const onInterrupt = jest.fn();
  renderPlayer({ onInterrupt });
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  changeAppState('inactive');
  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

test('seeks through its ref', () => {
  const ref = createRef();
  renderPlayer({ ref });
  ref.current.seek(12);
  expect(mockSeek).toHaveBeenCalledWith(12);
});
