import { buildStopFields, HALF_TYPED_STOP, OSU_PICKUP } from '@test/draftFixtures';
import { createMemoryStorage } from '@test/memoryStorage';

import storedDataV1 from './fixtures/storedData.v1.json';
import { createPersistor } from './persistor';

// A fixture is what a released app left on a phone, so it is never edited or regenerated.
describe('data stored with schema version 1', () => {
  let persistor;
  let state;
  let draft;

  beforeEach(async () => {
    const entries = Object.entries(storedDataV1).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    persistor = createPersistor(createMemoryStorage(entries));
    state = await persistor.openVendor('vendor-1');
    [draft] = Object.values(state.byId);
  });

  it('opens with its draft', () => {
    expect(draft).toMatchObject({
      pickup: OSU_PICKUP,
      note: 'Keep the soup upright',
      stops: [
        buildStopFields({
          recipientName: 'Akosua Mɛnsa',
          codAmount: 19.99,
          isLocationApproximate: true,
        }),
        buildStopFields({ itemDescription: '2 jollof packs', instructions: 'Call at the gate' }),
      ],
    });
  });

  it('opens with its unanswered save', () => {
    expect(draft).toMatchObject({
      reference: 'B-270110-0042',
      serverVersion: 1,
      pendingSave: {
        idempotencyKey: 'key-2',
        content: { stops: [{ recipientName: 'Ama Owusu' }, { recipientName: 'Akosua Mɛnsa' }] },
      },
    });
  });

  it('opens with its unfinished Stop Form', () => {
    expect(state.stopFormsByDraftId[draft.id]).toEqual({ new: HALF_TYPED_STOP });
  });

  it('opens with its unresolved row', () => {
    expect(draft.importRows).toMatchObject([
      { lineNumber: 7, validationErrors: ['phone_invalid'] },
    ]);
  });

  it('opens with its notice, and reports no damage', () => {
    expect(state.notices).toMatchObject([{ kind: 'submitted', reference: 'B-270110-0038' }]);
  });

  it('opens with its saved profile', () => {
    expect(persistor.getResponses().getData('getVendor(undefined)')).toMatchObject({
      id: 'vendor-1',
    });
  });

  it('opens with its preferences', async () => {
    expect(await persistor.loadPreferences()).toEqual({ appearance: 'dark' });
  });
});
