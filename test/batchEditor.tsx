import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  draftActions,
  selectDraft,
  type Draft,
  type ImportRow,
  type NewDraft,
  type StopFields,
} from '@/store/slices/drafts';

import { apiMock } from './apiMock';
import type { AppOptions } from './appContext';
import { buildStopFields } from './draftFixtures';
import { buildBatch, PICKUP_POINT, STOP_POINT } from './fixtures';
import { renderApp } from './renderApp';
import { flushRequests } from './timers';

export const SUBMIT_URL = /^\/batches\/[\w-]+\/submit$/;
export const BATCH_URL = /^\/batches\/[\w-]+$/;

/** The screens around the editor, which its tests only navigate to. */
const NEIGHBOR_ROUTES = {
  '(vendor)/(tabs)/index': () => null,
  '(vendor)/drafts/[draftId]/import': () => null,
  '(vendor)/batches/[batchId]/heroes': () => null,
};

type EditorView = Awaited<ReturnType<typeof renderApp>> & {
  draftId: string;
  batchId: string;
  getDraft: () => Draft | undefined;
};

/** One stop per name, each 6.5 km from the pickup, costing 29.50 and collecting 120. */
export function buildNamedStops(...names: string[]): StopFields[] {
  return names.map((recipientName, index) =>
    buildStopFields({ ...STOP_POINT, recipientName, recipientPhone: `+233${240_000_401 + index}` }),
  );
}

export function buildUnresolvedRow(): ImportRow {
  const { lat, lng, isLocationApproximate, ...fields } = buildStopFields();
  return {
    ...fields,
    id: 'row-1',
    listNumber: 1,
    lineNumber: 1,
    codStatus: 'stated',
    unclearAmountText: '',
    locationText: '',
    sourceText: '',
    validationErrors: [],
    pin: 'place_not_found',
    isRepeatAccepted: false,
  };
}

/** Opens the editor on a new draft. Its saves succeed unless the test has mocked them already. */
export async function renderEditor(
  content: Partial<NewDraft> = {},
  options: AppOptions = {},
): Promise<EditorView> {
  const view = await renderApp({ routes: NEIGHBOR_ROUTES, ...options });
  const pickup = { ...PICKUP_POINT, addressText: 'Oxford Street, Osu' };
  const action = draftActions.createDraft({ pickup, ...content });
  const { id: draftId, batchId } = action.payload;

  const batch = buildBatch({ id: batchId, status: 'draft', submittedAt: null });
  apiMock.onPost(/^\/batches$/).reply(201, batch);
  apiMock.onPut(BATCH_URL).reply(200, batch);
  apiMock.onGet(BATCH_URL).reply(200, batch);
  apiMock.onDelete(BATCH_URL).reply(204, '');

  act(() => {
    view.store.dispatch(action);
    router.push(`/drafts/${draftId}`);
  });
  await flushRequests();
  return { ...view, draftId, batchId, getDraft: () => selectDraft(view.store.getState(), draftId) };
}

export function getRecipientNames(draft: Draft | undefined): string[] | undefined {
  return draft?.stops.map(({ recipientName }) => recipientName);
}
