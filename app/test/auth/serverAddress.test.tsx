import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { SignInScreen } from '../../src/screens/auth/SignInScreen';
import { serverAddress } from '../../src/services/api/serverAddress';
import { renderSignedIn } from '../support/renderSignedIn';

test('a phone build with no address asks for one, and takes only a server that answers', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(axios, 'get')
    .mockImplementation(url =>
      url === 'https://crm.maple.example/health'
        ? Promise.resolve({ data: { status: 'ok' } })
        : Promise.resolve({ data: '<html>Some other site</html>' }),
    );
  renderSignedIn(<SignInScreen />);
  const connect = (typed: string): void => {
    fireEvent.changeText(screen.getByLabelText('Server address'), typed);
    fireEvent.press(screen.getByText('Continue'));
  };

  connect('maple.example');
  expect(await screen.findByText('No Home Care CRM answers at this address.')).toBeTruthy();
  expect(serverAddress()).toBe('');

  connect(' crm.maple.example/app/join?token=abc ');
  expect(await screen.findByText('Welcome back')).toBeTruthy();
  expect(serverAddress()).toBe('https://crm.maple.example');
});
