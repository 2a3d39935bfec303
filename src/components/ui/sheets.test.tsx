import { renderComponent } from '@test/renderComponent';
import { advanceTime } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ActionSheet, CompactFontScale, ConfirmSheet, ModalSheet, Text } from '.';

function MenuWithConfirmation() {
  const [openSheet, setOpenSheet] = useState<string | null>('menu');
  return (
    <>
      <ConfirmSheet
        visible={openSheet === 'confirmation'}
        title="Delete this draft?"
        confirmLabel="Yes"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        actions={[{ label: 'Delete', onPress: () => setOpenSheet('confirmation') }]}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

async function pressBackOnConfirmation({ loading }) {
  const onCancel = jest.fn();
  await renderComponent(
    <ConfirmSheet
      visible
      title="Assign Kofi?"
      confirmLabel="Assign"
      loading={loading}
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  return onCancel;
}

it('cancels a confirmation on the back button', async () => {
  expect(await pressBackOnConfirmation({ loading: false })).toHaveBeenCalled();
});

it('ignores the back button while the confirmed action runs', async () => {
  expect(await pressBackOnConfirmation({ loading: true })).not.toHaveBeenCalled();
});

it('presents a second sheet only after the first has been dismissed on iOS', async () => {
  await renderComponent(<MenuWithConfirmation />);

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(screen.queryAllByText('Delete this draft?')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await advanceTime(500);
  expect(screen.getByText('Delete this draft?')).toBeOnTheScreen();
});

describe('a sheet that is requested while another is open', () => {
  function TwoSheets() {
    const [isFirstOpen, setIsFirstOpen] = useState(true);
    return (
      <>
        <ModalSheet visible={isFirstOpen} title="First" onClose={() => setIsFirstOpen(false)} />
        <ModalSheet visible title="Second" onClose={jest.fn()} />
      </>
    );
  }

  it('waits', async () => {
    await renderComponent(<TwoSheets />);

    await advanceTime(1000);

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('opens when the other closes', async () => {
    await renderComponent(<TwoSheets />);

    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });
});

it("lets a sheet's text scale fully when a bar renders the sheet", async () => {
  await renderComponent(
    <CompactFontScale>
      <ModalSheet visible onClose={jest.fn()}>
        <Text>Details</Text>
      </ModalSheet>
    </CompactFontScale>,
  );

  expect(await screen.findByText('Details')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('scrolls to the focused input once the keyboard is open', async () => {
  const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
  await renderComponent(<ModalSheet visible title="Row" onClose={jest.fn()} />);
  await screen.findByText('Row');
  const [, handleKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;

  handleKeyboardShown();

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 260 });
});
