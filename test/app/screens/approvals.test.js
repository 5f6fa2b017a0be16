import { fireEvent, screen } from '@testing-library/react-native';
import { createTeam } from '../../support/team';
import { sharedRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { standInPhone } from '../support/standInPhone';

const server = sharedRealServer();

test('on a phone, a link opens the waiting request and one tap approves it', async () => {
  const { lena, ben, ask } = await createTeam(server, { minPresent: 2 });
  const { id } = await ask(ben, '2027-03-01');
  renderApp(standInPhone({ token: lena.token, serverUrl: server.url }), {
    link: `awaybook://approvals?item=${id}`,
  });

  expect(await screen.findByText('The team would be short')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Nothing is waiting for you')).toBeOnTheScreen();
  expect((await ben.get(`/requests/${id}`)).status).toBe('approved');
});
