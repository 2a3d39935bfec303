import { isInsideBounds } from '@domain/geo';

import { themes } from '@/design-system/theme';

import {
  calculateRoutePadding,
  createRouteMapModel,
  MAX_MARKER_COUNT,
  MAX_ROUTE_STOP_COUNT,
} from './routeMapModel';

const pickup = { lat: 5.556, lng: -0.182 };

function createStops(stopCount, idPrefix = 'stop') {
  return Array.from({ length: stopCount }, (_, index) => ({
    id: `${idPrefix}-${index}`,
    lat: 5.56 + (index % 37) * 0.003,
    lng: -0.25 + (index % 41) * 0.004,
  }));
}

const createModel = (...groups) => createRouteMapModel(pickup, groups, themes.light);

describe('createRouteMapModel', () => {
  it('labels the stops of one group with their sequence numbers', () => {
    const { markers } = createModel(createStops(3));

    expect(markers.map((marker) => marker.label)).toEqual(['1', '2', '3']);
  });

  it('labels the stops of several groups with their group numbers', () => {
    const { markers } = createModel(createStops(2, 'first'), createStops(1, 'second'));

    expect(markers.map((marker) => marker.label)).toEqual(['1', '1', '2']);
  });

  it('gives each group its own colour', () => {
    const { markers } = createModel(createStops(1, 'first'), createStops(1, 'second'));

    expect(markers[0].color).not.toBe(markers[1].color);
  });

  it('colours a stop by its tone', () => {
    const { markers } = createModel([{ ...createStops(1)[0], tone: 'danger' }]);

    expect(markers[0].color).toBe(themes.light.tones.danger.foreground);
  });

  it('starts the route at the pickup', () => {
    const stops = createStops(2);

    expect(createModel(stops).routes[0].points).toEqual([pickup, ...stops]);
  });

  it('surrounds the pickup when there is no stop', () => {
    const { bounds } = createModel([]);

    expect(isInsideBounds({ lat: pickup.lat + 0.005, lng: pickup.lng - 0.005 }, bounds)).toBe(true);
  });

  it('creates at most MAX_MARKER_COUNT markers for 1,000 stops', () => {
    expect(createModel(createStops(1000)).markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });

  it('keeps the marker of an outlying stop in a large batch', () => {
    const { markers } = createModel([...createStops(999), { id: 'outlier', lat: 5.9, lng: 0.1 }]);

    expect(markers).toContainEqual(expect.objectContaining({ id: 'outlier', label: '1000' }));
  });

  it('prefers a failed stop to its neighbours in a large batch', () => {
    const stops = createStops(1000);
    stops[700].tone = 'danger';

    expect(createModel(stops).markers.map((marker) => marker.id)).toContain('stop-700');
  });

  it('draws no route through several groups', () => {
    expect(createModel(createStops(2, 'first'), createStops(2, 'second')).routes).toEqual([]);
  });

  it('draws no route above MAX_ROUTE_STOP_COUNT stops', () => {
    expect(createModel(createStops(MAX_ROUTE_STOP_COUNT + 1)).routes).toEqual([]);
  });
});

describe('calculateRoutePadding', () => {
  const overlay = { width: 120, height: 44 };

  it('fits a tall route beside the overlay', () => {
    const bounds = { minLat: 5.5, maxLat: 5.7, minLng: -0.2, maxLng: -0.1 };

    expect(calculateRoutePadding({ bounds, stopCount: 5 }, overlay).left).toBeGreaterThan(
      overlay.width,
    );
  });

  it('fits a wide route above the overlay', () => {
    const bounds = { minLat: 5.6, maxLat: 5.62, minLng: -0.3, maxLng: 0 };

    expect(calculateRoutePadding({ bounds, stopCount: 5 }, overlay).bottom).toBeGreaterThan(
      overlay.height,
    );
  });
});
