import { fillField, pressButton } from '@test/interactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectStopForms } from '@/store/slices/drafts';
import { apiMock } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildNamedStops, getRecipientNames, renderEditor } from '@test/batchEditor';
import { buildStopFields } from '@test/draftFixtures';
import { buildRecipient, OUTSIDE_POINT, PICKUP_POINT, STOP_POINT } from '@test/fixtures';
import { tapMapAt } from '@test/locationPicker';
import { renderApp } from '@test/renderApp';
import { flushRequests } from '@test/timers';

const RECIPIENT = buildRecipient({ instructions: 'Call at the gate' });

async function dropPin(point) {
  fireEvent.press(screen.getByTestId('stop-location'));
  await screen.findByTestId('location-picker');
  await flushRequests();
  tapMapAt(point);
  await pressButton('Confirm');
}

async function openNewStop(content) {
  const view = await renderEditor(content);
  await pressButton('Add stop');
  return view;
}

async function openSavedStop(overrides) {
  const view = await renderEditor({ stops: [buildStopFields({ ...STOP_POINT, ...overrides })] });
  await pressButton(/Ama Owusu/);
  return view;
}

async function fillRequiredFields() {
  await fillField('Recipient phone', '024 123 4567');
  await fillField('Recipient name', 'Kofi');
  await dropPin(STOP_POINT);
  await fillField('Address or landmark', 'Blue gate');
}

describe('a new stop', () => {
  it('is saved with every field', async () => {
    const { getDraft } = await openNewStop();
    await fillRequiredFields();
    await fillField('Cash to collect', '19.99');
    await fillField('Item', '3 jollof packs');
    await fillField('Instructions', 'Call first');

    await pressButton('Save stop');

    expect(getDraft()?.stops).toMatchObject([
      {
        recipientName: 'Kofi',
        recipientPhone: '+233241234567',
        addressText: 'Blue gate',
        ...STOP_POINT,
        codAmount: 19.99,
        itemDescription: '3 jollof packs',
        instructions: 'Call first',
      },
    ]);
  });

  it('leaves no unfinished stop behind once it is saved', async () => {
    await openNewStop();
    await fillRequiredFields();

    await pressButton('Save stop');

    expect(screen.queryByText('Unfinished stop')).toBeNull();
  });

  it('shows its zone, distance and cost once it has a pin', async () => {
    await openNewStop();

    await dropPin(STOP_POINT);

    expect(screen.getByText('East Legon zone')).toBeOnTheScreen();
    expect(screen.getByTestId('stop-distance')).toHaveTextContent(/6\.5 km/);
    expect(screen.getByTestId('stop-cost')).toHaveTextContent(/GH₵29\.50/);
  });

  it('takes a new suggested address when its pin moves', async () => {
    await openNewStop();
    await dropPin(STOP_POINT);
    const firstAddress = screen.getByLabelText('Address or landmark').props.value;

    await dropPin(PICKUP_POINT);

    expect(screen.getByLabelText('Address or landmark')).not.toHaveDisplayValue(firstAddress);
  });

  it('searches the map for an address that was typed first', async () => {
    await openNewStop();
    await fillField('Address or landmark', 'Accra Mall');

    await pressButton(/Choose on map/);

    expect(await screen.findByRole('searchbox')).toHaveDisplayValue('Accra Mall');
  });

  it('is followed by an empty form on "Save, add another"', async () => {
    const { getDraft } = await openNewStop();
    await fillRequiredFields();

    await pressButton('Save, add another');

    expect(getRecipientNames(getDraft())).toEqual(['Kofi']);
    expect(screen.getByRole('heading', { name: 'Stop 2' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Recipient name')).toHaveDisplayValue('');
  });

  it('is added once on a double tap', async () => {
    const { getDraft } = await openNewStop();
    await fillRequiredFields();

    fireEvent.press(screen.getByRole('button', { name: 'Save stop' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save stop' }));
    await flushRequests();

    expect(getDraft()?.stops).toHaveLength(1);
  });

  it('is what an unknown stopId opens', async () => {
    const { draftId, getDraft } = await renderEditor({ stops: buildNamedStops('Ama') });
    act(() => router.push(`/drafts/${draftId}/stop?stopId=unknown`));
    await fillRequiredFields();

    await pressButton('Save stop');

    expect(getRecipientNames(getDraft())).toEqual(['Ama', 'Kofi']);
  });

  it('mentions a stop with the same phone number', async () => {
    await openNewStop({ stops: [buildStopFields()] });

    await fillField('Recipient phone', '0240000301');

    expect(screen.getByText('Stop 1 has this number too.')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('names every missing field on Save', async () => {
    const { getDraft } = await openNewStop();

    await pressButton('Save stop');

    expect(screen.getByText('Enter a phone number.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the recipient’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the location on the map.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an address or a landmark.')).toBeOnTheScreen();
    expect(getDraft()?.stops).toEqual([]);
  });

  it.each([
    ['Recipient phone', '02412345', /Invalid phone number/],
    ['Recipient name', 'A', /at least 2 characters/],
    ['Recipient name', 'A'.repeat(61), /60 characters or fewer/],
    ['Address or landmark', 'A'.repeat(201), /200 characters or fewer/],
    ['Cash to collect', '50000.01', /0 to 50,000/],
    ['Cash to collect', '1.234', /at most 2 decimals/],
    ['Item', 'A'.repeat(201), /200 characters or fewer/],
    ['Instructions', 'A'.repeat(501), /500 characters or fewer/],
  ])('flags an invalid "%s" when the field is left (%#)', async (label, text, expected) => {
    await openNewStop();
    await fillField(label, text);

    fireEvent(screen.getByLabelText(label), 'blur');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('does not flag a field that is left empty', async () => {
    await openNewStop();

    fireEvent(screen.getByLabelText('Recipient phone'), 'blur');
    await flushRequests();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('clears an error as soon as it is corrected', async () => {
    await openNewStop();
    await fillField('Recipient phone', '02412345');
    fireEvent(screen.getByLabelText('Recipient phone'), 'blur');
    await screen.findByText(/Invalid phone number/);

    await fillField('Recipient phone', '0241234567');

    expect(screen.queryByText(/Invalid phone number/)).toBeNull();
  });

  it('refuses a pin outside the zones', async () => {
    await openSavedStop(OUTSIDE_POINT);

    await pressButton('Save stop');

    expect(screen.getByText('Soma doesn’t deliver here. Move the pin.')).toBeOnTheScreen();
  });
});

describe('a saved stop', () => {
  it('is updated in place', async () => {
    const { getDraft } = await openSavedStop();
    await fillField('Cash to collect', '');

    await pressButton('Save stop');

    expect(getDraft()?.stops).toMatchObject([{ recipientName: 'Ama Owusu', codAmount: 0 }]);
  });

  it('keeps its address and stops being approximate when its pin moves', async () => {
    const { getDraft } = await openSavedStop({ isLocationApproximate: true });
    await dropPin(PICKUP_POINT);

    await pressButton('Save stop');

    expect(getDraft()?.stops).toMatchObject([
      { ...PICKUP_POINT, addressText: 'Cantonments', isLocationApproximate: false },
    ]);
  });

  it('can be removed, with Undo on offer', async () => {
    const { getDraft } = await openSavedStop();

    await pressButton('Remove stop');

    expect(getDraft()?.stops).toEqual([]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

describe('unfinished input', () => {
  it('comes back as typed after a relaunch', async () => {
    const { draftId, unmount } = await openNewStop();
    await fillField('Recipient phone', '024 1');
    await dropPin(STOP_POINT);
    unmount();
    await renderApp({ url: `/drafts/${draftId}`, isOnline: false });

    await pressButton(/Unfinished stop/);

    expect(screen.getByLabelText('Recipient phone')).toHaveDisplayValue('024 1');
    expect(screen.getByTestId('stop-cost')).toHaveTextContent(/GH₵29\.50/);
  });

  it('is not kept when it is typed back to the saved text', async () => {
    const { store, draftId } = await openSavedStop();
    await fillField('Recipient name', 'Ama O');

    await fillField('Recipient name', 'Ama Owusu');

    expect(selectStopForms(store.getState(), draftId)).toEqual({});
  });

  it('can be discarded, which restores the saved stop', async () => {
    await openSavedStop();
    await fillField('Recipient name', 'Someone else');
    await pressButton('Back');
    await pressButton(/Unsaved changes to stop 1/);

    await pressButton('Discard changes');

    expect(screen.getByLabelText('Recipient name')).toHaveDisplayValue('Ama Owusu');
  });
});

describe('past recipients', () => {
  beforeEach(() => {
    apiMock.onGet('/recipients').reply(200, { items: [RECIPIENT] });
  });

  it('fill the name, address, pin and instructions, and no COD', async () => {
    const { getDraft } = await openNewStop();
    await fillField('Recipient phone', '024 00');

    await pressButton(/Efua Mensah/);
    await pressButton('Save stop');

    const { deliveryCount, lastUsedAt, ...expected } = RECIPIENT;
    expect(getDraft()?.stops).toMatchObject([{ ...expected, codAmount: 0 }]);
  });

  it('are found by name, offline too', async () => {
    await renderEditor();
    await setIsOnline(false);
    await pressButton('Add stop');
    await fillField('Recipient name', 'mens');

    await pressButton(/Efua Mensah/);

    expect(screen.getByText(/filled from 4 past deliveries/)).toBeOnTheScreen();
  });

  it('are stored with the form as soon as they fill it', async () => {
    const { store, draftId } = await openNewStop();

    await pressButton(/Efua Mensah/);

    expect(selectStopForms(store.getState(), draftId).new?.recipientName).toBe('Efua Mensah');
  });

  it('are not suggested by name once another number is complete', async () => {
    await openNewStop();
    await fillField('Recipient phone', '055 123 4567');

    await fillField('Recipient name', 'Efua');

    expect(screen.queryByTestId('recipient-suggestions')).toBeNull();
  });

  it('ask for a new pin after a wrong address', async () => {
    apiMock.onGet('/recipients').reply(200, { items: [{ ...RECIPIENT, lat: null, lng: null }] });
    await openNewStop();

    await pressButton(/Efua Mensah/);

    expect(screen.getByText(/failed as a wrong address/)).toBeOnTheScreen();
    expect(screen.getByText('Choose on map')).toBeOnTheScreen();
  });
});
