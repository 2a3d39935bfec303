import { draftActions, getStopFields, hasUnsyncedContent } from '@/store/slices/drafts';
import { createRandom } from '@/utils/createRandom';

import { Account } from './support/Account';
import { Phone } from './support/Phone';

const SEEDS = [1, 2, 3, 4, 5];
const STEP_COUNT = 120;
const FAULTS = [
  'none',
  'none',
  'none',
  'drop_request',
  'drop_response',
  'repeat_request',
  'delay_request',
];

/** Each edit writes a unique marker, into a new stop or onto the instructions of an existing one. */
async function runSimulation(seed, phoneCount) {
  const random = createRandom(seed);
  const pickOne = (items) => items[Math.floor(random() * items.length)];
  const account = await Account.create();
  const phones = await Promise.all(Array.from({ length: phoneCount }, () => Phone.create(account)));
  const networks = new Set();
  const markers = [];

  function createMarker() {
    markers.push(`edit${markers.length}`);
    return markers.at(-1);
  }

  async function expireAndSignIn(phone, draft) {
    await phone.expireSession();
    await phone.refreshDraft(draft.id);
    await phone.relaunch();
    await phone.signIn(account);
  }

  const addStop = (phone, draft) => phone.addStop(draft.id, createMarker());
  const editStop = (phone, draft) => {
    const stop = pickOne(draft.stops);
    const fields = {
      ...getStopFields(stop),
      instructions: `${stop.instructions} ${createMarker()}`,
    };
    phone.dispatch(draftActions.saveStop({ draftId: draft.id, stopId: stop.id, fields }));
  };
  const syncAndWait = (phone, draft) => phone.syncDraft(draft.id);
  const syncWithoutWaiting = (phone, draft) => void phone.refreshDraft(draft.id);
  const relaunchPhone = (phone) => phone.relaunch();
  const deliverDelayed = () => pickOne([...networks]).deliverDelayed();
  const openOtherDraft = async (phone) => {
    const batch = pickOne(await account.listBatches());
    if (batch) await phone.openServerDraft(batch).catch(() => {});
  };
  const steps = [
    addStop,
    addStop,
    editStop,
    editStop,
    syncAndWait,
    syncAndWait,
    syncWithoutWaiting,
    relaunchPhone,
    deliverDelayed,
    expireAndSignIn,
    openOtherDraft,
  ];

  for (const phone of phones) phone.createDraft(createMarker());
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const phone = pickOne(phones);
    const faultRandom = createRandom(seed * STEP_COUNT + stepIndex);
    phone.network.chooseFault = () => FAULTS[Math.floor(faultRandom() * FAULTS.length)];
    networks.add(phone.network);
    await pickOne(steps)(phone, pickOne(phone.drafts));
  }

  for (const phone of phones) {
    await phone.relaunch();
    while (phone.drafts.some(hasUnsyncedContent)) {
      await phone.syncDraft(phone.drafts.find(hasUnsyncedContent).id);
    }
  }
  for (const network of networks) await network.deliverDelayed();

  const stops = (await account.listBatches()).flatMap((batch) => batch.stops);
  const serverMarkers = stops.flatMap((stop) =>
    `${stop.recipientName} ${stop.instructions}`.match(/edit\d+/g),
  );
  return { markers, serverMarkers };
}

describe('edits, relaunches and 401s on a network that loses, delays and repeats', () => {
  it.each(SEEDS)('reach the server exactly once from one phone (seed %i)', async (seed) => {
    const { markers, serverMarkers } = await runSimulation(seed, 1);

    expect(serverMarkers.sort()).toEqual(markers.sort());
  });

  it.each(SEEDS)('all reach the server from two phones (seed %i)', async (seed) => {
    const { markers, serverMarkers } = await runSimulation(seed, 2);

    expect(new Set(serverMarkers)).toEqual(new Set(markers));
  });
});
