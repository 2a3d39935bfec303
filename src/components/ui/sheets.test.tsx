import { renderComponent } from '@test/renderComponent';
import { advanceTime } from '@test/timers';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { ActionSheet, ConfirmSheet } from '.';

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
