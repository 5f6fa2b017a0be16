import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEmptyBakery } from '../../support/bakery';
import { setPhoneClock } from '../support/clock';
import { sharedRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { standInPhone } from '../support/standInPhone';

const server = sharedRealServer();
let admin;

beforeAll(async () => {
  const bakery = await createEmptyBakery(server);
  await bakery.record(await bakery.hire('Zoë Ortiz'), 'annual', '2027-01-20', '2027-01-21', {
    endHalf: true,
  });
  admin = bakery.admin;
});

function openOnPhone(link) {
  const phone = standInPhone({ token: admin.token, serverUrl: server.url });
  setPhoneClock();
  renderApp(phone, { link });
  return phone;
}

test('tapping a day of the calendar lists who is out', async () => {
  openOnPhone('awaybook://calendar');
  fireEvent.press(await screen.findByLabelText(/^Thursday 21 January 2027, Zoë/));
  expect(await screen.findByText('Annual leave, morning')).toBeOnTheScreen();
});

test('an exported report reaches the share sheet with one byte-order mark', async () => {
  const { saveFile } = openOnPhone('awaybook://reports');
  await screen.findByLabelText('Annual leave: 1.5 days');
  fireEvent.press(screen.getByText('Export CSV'));

  await waitFor(() =>
    expect(saveFile).toHaveBeenCalledWith({
      name: 'awaybook-report-2027-01-01-to-2027-01-31.csv',
      mimeType: 'text/csv',
      text: expect.stringMatching(/^\uFEFFName,.*\r\nZoë Ortiz,,,1\.5,/s),
    }),
  );
});
