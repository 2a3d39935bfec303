import { fireEvent, render, screen } from '@testing-library/react-native';

import { OSU_ZONE, PICKUP_POINT, STOP_POINT, ZONES } from '@test/fixtures';
import { animateToRegion } from '@test/mocks/reactNativeMaps';
import { advanceTime } from '@test/timers';

import { ThemeContext, themes } from '@/design-system';

import { VIEW_TRACKING_DURATION_MS } from './GlyphMarker';
import { NativeMapView } from './NativeMapView';

const bounds = { minLat: 5, maxLat: 6, minLng: -1, maxLng: 0 };
const marker = { id: 'stop-1', point: STOP_POINT, label: '1', color: '#0B4A3A' };
const pressEvent = { nativeEvent: { coordinate: { latitude: 5.6, longitude: 0 } } };

const createMap = (props = {}) => (
  <NativeMapView bounds={bounds} accessibilityLabel="Map" testID="map" {...props} />
);
const getNativeMap = () => screen.getByTestId('native-map');

describe('camera', () => {
  it('starts at the region of its bounds', () => {
    render(createMap());

    expect(getNativeMap().props.initialRegion).toEqual({
      latitude: 5.5,
      longitude: -0.5,
      latitudeDelta: 1,
      longitudeDelta: 1,
    });
  });

  it('moves to new bounds', () => {
    render(createMap({ isInteractive: true }));

    screen.rerender(createMap({ isInteractive: true, bounds: { ...bounds, maxLat: 7 } }));

    expect(animateToRegion.mock.lastCall[0].latitude).toBe(6);
  });

  it('stays where the user left it when the pin and the padding change', () => {
    render(createMap({ isInteractive: true }));
    animateToRegion.mockClear();
    const padding = { top: 0, right: 0, bottom: 240, left: 0 };

    screen.rerender(createMap({ isInteractive: true, pin: STOP_POINT, padding }));

    expect(animateToRegion).not.toHaveBeenCalled();
  });
});

describe('touches', () => {
  it.each(['press', 'poiClick'])('reports the point of a %s event', (eventName) => {
    const onPress = jest.fn();
    render(createMap({ isInteractive: true, onPress }));

    fireEvent(getNativeMap(), eventName, pressEvent);

    expect(onPress).toHaveBeenCalledWith({ lat: 5.6, lng: 0 });
  });

  it('lets a tap on a zone reach the map', () => {
    render(createMap({ isInteractive: true, zones: [OSU_ZONE] }));

    expect(screen.getByTestId('native-polygon').props.tappable).toBe(false);
  });

  it('reports where the pin was dragged to', () => {
    const onPinDragEnd = jest.fn();
    render(createMap({ isInteractive: true, pin: STOP_POINT, onPinDragEnd }));

    fireEvent(screen.getByTestId('map-pin'), 'dragEnd', pressEvent);

    expect(onPinDragEnd).toHaveBeenCalledWith({ lat: 5.6, lng: 0 });
  });

  it('ignores touches on a static map', () => {
    render(createMap());

    expect(screen.getByTestId('map').props.pointerEvents).toBe('none');
  });
});

describe('drawing', () => {
  it('stops tracking a marker once it is drawn', async () => {
    render(createMap({ markers: [marker] }));

    await advanceTime(VIEW_TRACKING_DURATION_MS);

    expect(screen.getByTestId('map-marker').props.tracksViewChanges).toBe(false);
  });

  it('tracks a marker again when its label changes', async () => {
    render(createMap({ markers: [marker] }));
    await advanceTime(VIEW_TRACKING_DURATION_MS);

    screen.rerender(createMap({ markers: [{ ...marker, label: '2' }] }));

    expect(screen.getByTestId('map-marker').props.tracksViewChanges).toBe(true);
  });

  it('highlights only the given zone', () => {
    render(createMap({ zones: ZONES, highlightedZoneId: OSU_ZONE.id }));

    const fills = screen.getAllByTestId('native-polygon').map(({ props }) => props.fillColor);

    expect(fills).toEqual([themes.light.map.selectedZoneFill, themes.light.map.zoneFill]);
  });

  it('uses lite mode for a static pin', () => {
    render(createMap({ pin: PICKUP_POINT }));

    expect(getNativeMap().props.liteMode).toBe(true);
  });

  it('uses the full map for a route', () => {
    render(createMap({ routes: [] }));

    expect(getNativeMap().props.liteMode).toBe(false);
  });

  it('styles both providers for the dark theme', () => {
    render(<ThemeContext value={themes.dark}>{createMap()}</ThemeContext>);

    expect(getNativeMap().props).toMatchObject({
      userInterfaceStyle: 'dark',
      customMapStyle: expect.arrayContaining([
        { elementType: 'geometry', stylers: [{ color: themes.dark.map.land }] },
      ]),
    });
  });
});

describe('workarounds for Android', () => {
  const route = { id: 'route', points: [PICKUP_POINT, STOP_POINT], color: '#0B4A3A' };

  it('remounts the later overlays when one is inserted before them', () => {
    render(createMap({ pickup: PICKUP_POINT }));
    const pickupMarker = screen.getByTestId('map-pickup');

    screen.rerender(createMap({ pickup: PICKUP_POINT, routes: [route] }));

    expect(screen.getByTestId('map-pickup') === pickupMarker).toBe(false);
  });

  it('keeps the zones mounted when the pin is dropped', () => {
    render(createMap({ zones: [OSU_ZONE] }));
    const polygon = screen.getByTestId('native-polygon');

    screen.rerender(createMap({ zones: [OSU_ZONE], pin: STOP_POINT }));

    expect(screen.getByTestId('native-polygon') === polygon).toBe(true);
  });

  it('remounts a restored map whose markers have changed', () => {
    render(createMap({ markers: [] }));
    const nativeMap = getNativeMap();
    screen.rerender(createMap({ markers: [marker] }));

    fireEvent(nativeMap, 'mapReady');

    expect(getNativeMap() === nativeMap).toBe(false);
  });

  it('keeps a restored map whose props are unchanged', () => {
    render(createMap({ markers: [marker] }));
    const nativeMap = getNativeMap();

    fireEvent(nativeMap, 'mapReady');

    expect(getNativeMap() === nativeMap).toBe(true);
  });
});
