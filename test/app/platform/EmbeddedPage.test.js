import { fireEvent, render, screen } from '@testing-library/react-native';
import { provideNativeModules } from './nativeModules';

provideNativeModules({ RNCWebViewModule: {} });
const { EmbeddedPage } = require('../../../src/platform/phone/EmbeddedPage');

const url = 'https://help.example/?email=ann%40example.com';

test('the web view opens the given address', () => {
  render(<EmbeddedPage url={url} title="Support" />);
  expect(screen.getByLabelText('Support').props.newSource.uri).toBe(url);
});

test.each(['loadingError', 'httpError', 'contentProcessDidTerminate'])(
  'a page that ends in %s is reported',
  failure => {
    const onError = jest.fn();
    render(<EmbeddedPage url={url} title="Support" onError={onError} />);
    const event = { nativeEvent: {}, persist() {}, isDefaultPrevented: () => false };
    fireEvent(screen.getByLabelText('Support'), failure, event);
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
