import { apiMock } from '@test/apiMock';
import { buildVendor } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { flushRequests } from '@test/timers';
import { act, screen } from '@testing-library/react-native';

import { api } from '@/store/api';

const url = '/profile';
const MESSAGE = /Your business is approved/;

it('announces an approval', async () => {
  const { store } = await renderApp({ url, vendor: buildVendor({ approvalStatus: 'pending' }) });
  apiMock.onGet('/vendor').reply(200, buildVendor());

  act(() => void store.dispatch(api.util.invalidateTags(['Vendor'])));
  await flushRequests();

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

it('announces nothing to a vendor who was approved at launch', async () => {
  await renderApp({ url });

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
