import {
  apiMock,
  getRequestBodies,
  holdResponse,
  mockBatch,
  respondWithProblem,
} from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildBatch, buildStop, buildVendor, EAST_LEGON_ZONE } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { emitEvents } from '@test/liveEvents';
import { renderApp } from '@test/renderApp';
import { buildAssignedBatch, buildHero } from '@test/trackingFixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const url = '/batches/batch-1/heroes?submitted=1';
const ASSIGN_URL = '/batches/batch-1/assign';
const KOFI = buildHero();
const ESI = buildHero({
  heroCode: 'H-205',
  fullName: 'Esi Quaye',
  phone: '+233550000205',
  availability: 'busy',
  activeBatchCount: 2,
  zoneIds: [EAST_LEGON_ZONE.id],
  zoneNames: [EAST_LEGON_ZONE.name],
});
const MUSA = buildHero({ heroCode: 'H-118', fullName: 'Musa Ibrahim', activeBatchCount: 1 });

function renderPicker(heroes = [KOFI, ESI], options = {}) {
  mockBatch(buildBatch({ stopCount: 2 }), [
    buildStop(),
    buildStop({ sequence: 2, zoneId: 'zone-osu' }),
  ]);
  apiMock.onGet('/heroes').reply(200, { items: heroes });
  return renderApp({ url, ...options });
}

function getListedCodes() {
  return screen.queryAllByText(/^H-\d+$/).map((code) => code.props.children);
}

function buildAvailabilityEvent(hero, availability) {
  return {
    type: 'hero.availability',
    heroId: hero.id,
    availability,
    activeBatchCount: 0,
    lastSeenAt: null,
  };
}

async function assignKofi() {
  await pressButton('Assign Kofi Asante');
  await pressButton('Yes, assign');
}

describe('the list', () => {
  it('puts a zone-matched hero first, with the stops that they cover', async () => {
    await renderPicker();

    expect(screen.getAllByTestId('hero-row')[0]).toHaveTextContent(
      /Esi QuayeH-205Busy · 2 active batchesEast Legon.*Covers 1 of 2 stops/,
    );
  });

  it.each(['esi', 'h205', '055 000'])('finds a hero by "%s"', async (query) => {
    await renderPicker();

    fireEvent.changeText(screen.getByPlaceholderText('Name, code or phone'), query);

    expect(getListedCodes()).toEqual(['H-205']);
  });

  it('gives the banner’s room to the list while the keyboard is open', async () => {
    await renderPicker();
    useKeyboardState.mockReturnValueOnce(true);

    fireEvent.changeText(screen.getByRole('searchbox'), 'esi');

    expect(screen.queryByRole('button', { name: 'Later' })).toBeNull();
  });

  it('hides busy heroes under "Available only"', async () => {
    await renderPicker();

    await pressButton('Available only');

    expect(getListedCodes()).toEqual(['H-102']);
  });

  it('filters by zone', async () => {
    await renderPicker();

    await pressButton('Zone');
    fireEvent.press(await screen.findByRole('radio', { name: /East Legon/ }));

    expect(getListedCodes()).toEqual(['H-205']);
  });

  it('lists other cities’ heroes as unassignable when "My city" is off', async () => {
    await renderPicker();
    const hero = buildHero({ cityId: 'kumasi', cityName: 'Kumasi', phone: null });
    apiMock.onGet('/heroes').reply(({ params }) => [200, { items: params.cityId ? [] : [hero] }]);

    await pressButton('My city');

    expect(screen.getByText(/Rides in Kumasi/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign Kofi Asante' })).toBeDisabled();
  });

  it('disables an offline hero and says when they were last seen', async () => {
    const lastSeenAt = new Date(Date.now() - 2.5 * 3_600_000).toISOString();

    await renderPicker([buildHero({ availability: 'offline', lastSeenAt })]);

    expect(screen.getByText('Offline · Seen 2 hours ago')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign Kofi Asante' })).toBeDisabled();
  });

  it('disables Assign while the phone is offline', async () => {
    await renderPicker();

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Assign Kofi Asante' })).toBeDisabled();
  });

  it('offers no heroes to a vendor who is not approved', async () => {
    await renderPicker([KOFI], { vendor: buildVendor({ approvalStatus: 'suspended' }) });

    expect(screen.getByText('Approval needed')).toBeOnTheScreen();
  });
});

describe('a live update', () => {
  it('changes a row where it stands', async () => {
    const { services } = await renderPicker([KOFI, MUSA]);

    await emitEvents(services, buildAvailabilityEvent(KOFI, 'offline'));

    expect(screen.getAllByTestId('hero-row')[0]).toHaveTextContent(/H-102Offline/);
  });

  it('keeps a row that no longer matches "Available only"', async () => {
    const { services } = await renderPicker([KOFI, MUSA]);
    await pressButton('Available only');

    await emitEvents(services, buildAvailabilityEvent(KOFI, 'busy'));

    expect(getListedCodes()).toEqual(['H-102', 'H-118']);
  });

  it('is not undone by a response that was in flight', async () => {
    mockBatch(buildBatch(), [buildStop()]);
    const releaseResponse = holdResponse('/heroes', { items: [KOFI] });
    const { services } = await renderApp({ url });

    await emitEvents(services, buildAvailabilityEvent(KOFI, 'busy'));
    await releaseResponse();

    expect(screen.getByTestId('hero-row')).toHaveTextContent(/Busy/);
  });

  it('disables the open confirmation when its hero goes offline', async () => {
    const { services } = await renderPicker();
    await pressButton('Assign Kofi Asante');

    await emitEvents(services, buildAvailabilityEvent(KOFI, 'offline'));

    expect(await screen.findByRole('button', { name: 'Yes, assign' })).toBeDisabled();
  });
});

describe('assigning', () => {
  it('sends the batch’s version and the hero', async () => {
    await renderPicker();
    apiMock.onPost(ASSIGN_URL).reply(200, buildAssignedBatch());

    await assignKofi();

    expect(getRequestBodies('post', ASSIGN_URL)).toEqual([{ version: 1, heroId: KOFI.id }]);
  });

  it('leads to Batch Detail', async () => {
    const { getPathname } = await renderPicker();
    apiMock.onPost(ASSIGN_URL).reply(200, buildAssignedBatch());

    await assignKofi();

    expect(getPathname()).toBe('/batches/batch-1');
  });

  it('uses other words for a busy hero', async () => {
    await renderPicker();

    await pressButton('Assign Esi Quaye');

    expect(await screen.findByText('Esi Quaye is busy')).toBeOnTheScreen();
  });

  it('retries with the same idempotency key', async () => {
    await renderPicker();
    apiMock.onPost(ASSIGN_URL).networkError();

    await assignKofi();
    await pressButton('Yes, assign');

    const keys = apiMock.history.post.map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('succeeds when a read shows that the unanswered request was applied', async () => {
    const { getPathname } = await renderPicker();
    apiMock.onPost(ASSIGN_URL).timeout();
    mockBatch(buildAssignedBatch(), [buildStop()]);

    await assignKofi();

    expect(getPathname()).toBe('/batches/batch-1');
  });

  it('reloads the batch after a 409 batch_changed', async () => {
    await renderPicker();
    apiMock.onPost(ASSIGN_URL).reply(respondWithProblem(409, 'batch_changed'));
    mockBatch(buildAssignedBatch({ status: 'in_progress', heroId: MUSA.id, version: 3 }), []);

    await assignKofi();

    expect(screen.getByText('Batch changed by rider, reloaded')).toBeOnTheScreen();
  });

  it('has its own words for a hero who has just gone offline', async () => {
    await renderPicker();
    apiMock.onPost(ASSIGN_URL).reply(respondWithProblem(409, 'hero_offline'));

    await assignKofi();

    expect(screen.getByText(/This hero has just gone offline/)).toBeOnTheScreen();
  });

  it('is skipped by "Later"', async () => {
    const { getPathname } = await renderPicker();

    await pressButton('Later');

    expect(getPathname()).toBe('/batches/batch-1');
    expect(apiMock.history.post).toEqual([]);
  });
});
