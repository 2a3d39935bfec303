import { apiMock, listGetRequests } from '@test/apiMock';
import { renderApp } from '@test/renderApp';

import { api } from './index';

const FIRST_RECIPIENT = { recipientName: 'Ama Owusu', recipientPhone: '+233240000301' };
const SECOND_RECIPIENT = { recipientName: 'Kofi Boateng', recipientPhone: '+233240000302' };

async function relaunchWithResponse(...response) {
  apiMock.onGet('/recipients').reply(200, { items: [FIRST_RECIPIENT] }, { etag: '"v1"' });
  (await renderApp()).unmount();
  apiMock.onGet('/recipients').reply(...response);
  const { store } = await renderApp();
  return api.endpoints.listRecipients.select()(store.getState());
}

describe('the recipient list after a relaunch', () => {
  it('is requested with the saved ETag', async () => {
    await relaunchWithResponse(304);

    const etags = listGetRequests('/recipients').map(({ headers }) => headers['If-None-Match']);
    expect(etags).toEqual([undefined, '"v1"']);
  });

  it('stays as saved on a 304', async () => {
    expect(await relaunchWithResponse(304)).toMatchObject({
      status: 'fulfilled',
      data: { items: [FIRST_RECIPIENT] },
    });
  });

  it('is replaced by a newer one', async () => {
    const { data } = await relaunchWithResponse(
      200,
      { items: [SECOND_RECIPIENT] },
      { etag: '"v2"' },
    );

    expect(data).toEqual({ items: [SECOND_RECIPIENT], etag: '"v2"' });
  });
});
