import { renderComponent } from '@test/renderComponent';
import { fireEvent, screen } from '@testing-library/react-native';

import { Button, Photo, SearchField, TextField } from '.';

it('Button ignores presses while it is loading', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Submit" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('TextField reveals a password on request', async () => {
  await renderComponent(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', { name: 'Show' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('TextField replaces its hint with its error', async () => {
  await renderComponent(<TextField label="Phone" hint="10 digits" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Too short/);
  expect(screen.queryByText('10 digits')).toBeNull();
});

it('SearchField clears its text', async () => {
  const onChangeText = jest.fn();
  await renderComponent(
    <SearchField placeholder="Name" value="Kofi" onChangeText={onChangeText} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('Photo loads again after a retry', async () => {
  await renderComponent(<Photo label="Proof" source={{ uri: 'http://localhost/proof' }} />);
  fireEvent(screen.getByLabelText('Proof'), 'error', { nativeEvent: { error: '404' } });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByLabelText('Proof')).toBeOnTheScreen();
});
