import { SOCKET_CLOSE_CODES } from '@domain/realtime';
import { apiMock, countGetRequests, getRequestBodies, mockBatch } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildBatch, buildStop } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { emitEvents } from '@test/liveEvents';
import { renderApp } from '@test/renderApp';
import { advanceTime, flushRequests } from '@test/timers';
import { buildAssignedBatch, buildBatchEvent, buildStopEvent } from '@test/trackingFixtures';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { api } from '@/store/api';
import { signOut } from '@/store/session';
import { endSession, selectSessionEndReason } from '@/store/slices/sessionSlice';

const url = '/profile';

async function setAppState(appState) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([type, listener]) => type === 'change' && listener(appState)));
  await flushRequests();
}

describe('the socket', () => {
  it('opens once, with the session’s token', async () => {
    const { services } = await renderApp({ url });

    expect(services.createSocket.mock.calls).toEqual([['ws://localhost/ws', 'test-token']]);
  });

  it('is closed in the background and replaced on return', async () => {
    const { services } = await renderApp({ url });

    await setAppState('background');
    await setAppState('active');

    expect(services.sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
  });

  it('is not replaced while offline', async () => {
    const { services } = await renderApp({ url });

    await setIsOnline(false);
    await advanceTime(60_000);

    expect(services.sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
  });

  it('is closed on sign-out', async () => {
    const { services, store } = await renderApp({ url });

    act(() => store.dispatch(signOut()));
    await flushRequests();

    expect(services.sockets[0].close).toHaveBeenCalled();
  });

  it('signs out when the server ends the session', async () => {
    const { services, getPathname } = await renderApp({ url });

    act(() => services.sockets[0].emitClose(SOCKET_CLOSE_CODES.sessionEnded));
    await flushRequests();

    expect(getPathname()).toBe('/sign-in');
  });

  it('lets an account deletion in flight end the session itself', async () => {
    const { services, store } = await renderApp({ url });
    apiMock.onPost('/auth/delete-account').reply(() => {
      services.sockets[0].emitClose(SOCKET_CLOSE_CODES.sessionEnded);
      return [204, ''];
    });

    await act(async () => {
      const deleteAccountInput = { password: 'correct horse' };
      const { error } = await store.dispatch(
        api.endpoints.deleteAccount.initiate({ deleteAccountInput }),
      );
      if (!error) store.dispatch(endSession('signed_out'));
    });
    await flushRequests();

    expect(selectSessionEndReason(store.getState())).toBe('signed_out');
  });

  it('is replaced by refetches while it keeps being refused', async () => {
    const { services } = await renderApp({ url });

    for (const backoffMs of [1000, 2000, 4000]) {
      act(() => services.sockets.at(-1).emitClose());
      await advanceTime(backoffMs);
    }

    expect(countGetRequests('/vendor')).toBe(2);
  });
});

describe('a message', () => {
  function createPush(registration = null) {
    return { register: jest.fn(async () => registration), onMessage: jest.fn(() => () => {}) };
  }

  it('about a failed stop names the recipient and the reason', async () => {
    const stop = buildStop({ status: 'failed', failureReason: 'refused' });
    mockBatch(buildAssignedBatch(), [stop]);
    const { services } = await renderApp({ url });

    await emitEvents(services, buildStopEvent(stop, buildAssignedBatch()));
    expect(
      screen.getByText('Delivery to Kofi Boateng failed: Refused the parcel'),
    ).toBeOnTheScreen();
  });

  it('about a failed stop opens its batch', async () => {
    const stop = buildStop({ status: 'failed', failureReason: 'refused' });
    mockBatch(buildAssignedBatch(), [stop]);
    const { services, getPathname } = await renderApp({ url });

    await emitEvents(services, buildStopEvent(stop, buildAssignedBatch()));
    await pressButton('View');

    expect(getPathname()).toBe('/batches/batch-1');
  });

  it('reports a completed batch', async () => {
    const { services } = await renderApp({ url });
    const batch = buildAssignedBatch({ status: 'completed', deliveredCount: 4, failedCount: 1 });

    await emitEvents(services, buildBatchEvent(batch));

    expect(screen.getByText('B-260611-0007 is complete: 4 delivered, 1 failed')).toBeOnTheScreen();
  });

  it('from the push service opens its batch', async () => {
    const push = createPush();
    mockBatch(buildBatch(), [buildStop()]);
    const { getPathname } = await renderApp({ url, services: { push } });

    const [[receiveMessage]] = push.onMessage.mock.calls;
    act(() => receiveMessage({ title: 'No hero yet', body: 'Assign one.', batchId: 'batch-1' }));
    await pressButton('View');

    expect(getPathname()).toBe('/batches/batch-1');
  });

  it('can be pushed once the token is registered, which is retried after a reconnect', async () => {
    const registration = { token: 'push-token', platform: 'android' };
    apiMock.onPost('/device-tokens').replyOnce(503).onPost('/device-tokens').reply(204, '');
    await renderApp({ url, services: { push: createPush(registration) } });

    await setIsOnline(false);
    await setIsOnline(true);

    expect(getRequestBodies('post', '/device-tokens')).toEqual([registration, registration]);
  });
});
