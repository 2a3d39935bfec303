import { mockBatch } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildBatch, buildStop } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { emitEvents } from '@test/liveEvents';
import { renderApp } from '@test/renderApp';
import { buildAssignedBatch, buildBatchEvent, buildStopEvent } from '@test/trackingFixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

const DELIVERED_STOP = buildStop({
  status: 'delivered',
  codCollected: 100,
  proofPhotoKey: 'key-1',
});

function renderStop(stop, batch = buildAssignedBatch()) {
  mockBatch(batch, [stop]);
  return renderApp({ url: `/stops/${stop.id}` });
}

const getPhoto = () => screen.UNSAFE_getByType(Image);

it.each([
  [100, 'Paid in full'],
  [80, 'GH₵20.00 short'],
  [105, 'GH₵5.00 over'],
])('labels %d collected of 100 "%s"', async (codCollected, label) => {
  await renderStop({ ...DELIVERED_STOP, codCollected });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('shows a failure’s reason and note', async () => {
  await renderStop(
    buildStop({ status: 'failed', failureReason: 'refused', failureNote: 'Too late' }),
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Refused the parcelToo late');
});

it('calls the recipient through the dialer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderStop(buildStop());

  await pressButton('Call Kofi Boateng');

  expect(openUrl).toHaveBeenCalledWith('tel:+233240000301');
});

it('adds a live change to the top of the history', async () => {
  const { services } = await renderStop(buildStop());
  const batch = buildAssignedBatch({ status: 'in_progress', version: 3 });

  await emitEvents(
    services,
    buildStopEvent(buildStop({ status: 'in_transit' }), batch),
    buildBatchEvent(batch),
  );

  expect(screen.getAllByTestId('stop-history-entry')[0]).toHaveTextContent(/In transit/);
});

it('opens offline from its batch without having been opened before', async () => {
  mockBatch(buildAssignedBatch(), [buildStop()]);
  await renderApp({ url: '/batches/batch-1' });
  await setIsOnline(false);

  await pressButton(/Kofi Boateng/);

  expect(screen.getByRole('button', { name: 'Call Kofi Boateng' })).toBeOnTheScreen();
});

describe('the proof photo', () => {
  it('is requested with the bearer token', async () => {
    await renderStop(DELIVERED_STOP);

    expect(getPhoto().props.source).toEqual({
      uri: 'http://localhost/stops/stop-1/proof?key=key-1',
      headers: { Authorization: 'Bearer test-token' },
    });
  });

  it('is replaced by a placeholder with a retry when it fails', async () => {
    await renderStop(DELIVERED_STOP);

    fireEvent(getPhoto(), 'error');

    expect(screen.getByText('The photo didn’t load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('opens full screen and zooms', async () => {
    await renderStop(DELIVERED_STOP);
    fireEvent(getPhoto(), 'load');

    await pressButton('Proof of delivery photo');
    await pressButton('Zoom in');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });
});

describe('"Message recipient"', () => {
  it.each([
    [100, 'Please have GH₵100.00 ready.'],
    [0, 'There is nothing to pay on delivery.'],
  ])('shares the hero’s name and number, and a COD of %d', async (codAmount, paymentText) => {
    const { services } = await renderStop(buildStop({ codAmount }));

    await pressButton('Message recipient');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      `Hello Kofi Boateng, your order from Akosua's Kitchen is coming with Kofi Asante (024 000 0102). ${paymentText}`,
    );
  });

  it('is disabled until the batch has a hero', async () => {
    await renderStop(buildStop(), buildBatch());

    expect(screen.getByRole('button', { name: 'Message recipient' })).toBeDisabled();
  });

  it('is not offered for a finished stop', async () => {
    await renderStop(DELIVERED_STOP);

    expect(screen.queryByRole('button', { name: 'Message recipient' })).toBeNull();
  });
});
