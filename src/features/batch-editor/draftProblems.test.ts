import { createZoneLocator } from '@domain/zones';
import { OUTSIDE_POINT, PICKUP_POINT, STOP_POINT, ZONES } from '@test/fixtures';

import { createAreaCheck, findDraftProblems, getCurrentRejection } from './draftProblems';

const content = {
  pickup: PICKUP_POINT,
  stops: [
    { id: 'inside', ...STOP_POINT },
    { id: 'outside', ...OUTSIDE_POINT },
  ],
};

describe('findDraftProblems', () => {
  const isInsideArea = createAreaCheck(createZoneLocator(ZONES));

  it('marks the stops outside the zones', () => {
    const { byStopId } = findDraftProblems(content, null, isInsideArea);

    expect([...byStopId]).toEqual([['outside', 'outsideArea']]);
  });

  it('marks what the server refused, unless the zones explain it', () => {
    const rejection = { stopIds: ['inside', 'outside'], isPickupRejected: true };

    expect(findDraftProblems(content, rejection, isInsideArea)).toEqual({
      pickup: 'rejected',
      byStopId: new Map([
        ['inside', 'rejected'],
        ['outside', 'outsideArea'],
      ]),
    });
  });

  it('marks nothing while the zones are unknown', () => {
    expect(findDraftProblems(content, null, createAreaCheck(undefined)).byStopId.size).toBe(0);
  });
});

describe('createAreaCheck', () => {
  it('locates an unchanged stop once', () => {
    const locateZone = jest.fn(() => null);
    const isInsideArea = createAreaCheck(locateZone);

    isInsideArea(STOP_POINT);
    isInsideArea(STOP_POINT);

    expect(locateZone).toHaveBeenCalledTimes(1);
  });
});

describe('getCurrentRejection', () => {
  it('ignores the rejection of an earlier revision', () => {
    expect(getCurrentRejection({ revision: 4, rejection: { revision: 3 } })).toBeNull();
  });
});
