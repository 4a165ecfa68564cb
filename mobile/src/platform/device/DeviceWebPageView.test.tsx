import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceWebPageView } from './DeviceWebPageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(onError = jest.fn()) {
  render(<DeviceWebPageView url="https://lectures.example/1" title="Enzymes" onLoad={jest.fn()} onError={onError} />);
  return screen.getByLabelText('Enzymes');
}

test('follows a link to an https page', () => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url: 'https://lectures.example/2' })).toBe(true);
});

test.each(['http://lectures.example/2', 'file:///documents/galpi.db', 'intent://player', 'galpi://reader'])(
  'refuses to navigate to %s',
  (url) => {
    expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

test('gives the page no message bridge', () => {
  expect(renderWebView().props.onMessage).toBeUndefined();
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])('reports the %s event as an error', (event) => {
  const onError = jest.fn();

  fireEvent(renderWebView(onError), event);

  expect(onError).toHaveBeenCalledTimes(1);
});
