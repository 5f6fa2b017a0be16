import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SupportPage } from '../../src/components/help/SupportPage';
import { PlatformContext } from '../../src/platform/PlatformContext';

// A phone has React Native's own URL, which differs from Node's.
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

function openSupport(url) {
  const EmbeddedPage = jest.fn(() => null);
  render(
    <PlatformContext value={{ EmbeddedPage }}>
      <SupportPage url={url} email="ada+rye@example.com" />
    </PlatformContext>,
  );
  return EmbeddedPage.mock;
}

test.each([
  ['https://help.example/chat', 'https://help.example/chat?email=ada%2Brye%40example.com'],
  [
    'https://help.example/?id=7#new',
    'https://help.example/?id=7&email=ada%2Brye%40example.com#new',
  ],
])('%s opens with the e-mail address in its query', (configured, opened) => {
  expect(openSupport(configured).lastCall[0].url).toBe(opened);
});

test('a support page that fails to load can be tried again', () => {
  const page = openSupport('https://help.example/');
  act(() => page.lastCall[0].onError());
  expect(screen.getByText('Support could not be loaded')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(page.calls).toHaveLength(2);
});
