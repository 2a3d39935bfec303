// Each component renders a View with its props, so that tests can read them and fire their events.
import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const animateToRegion = jest.fn();

interface MapViewProps extends ViewProps {
  ref?: Ref<unknown>;
  onMapReady?: () => void;
}

export default function MapView({ ref, ...props }: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  const reportReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => reportReady(), []);
  return <View testID="native-map" {...props} />;
}

export function Marker(props: ViewProps): ReactElement {
  return <View testID="native-marker" {...props} />;
}

export function Polygon(props: ViewProps): ReactElement {
  return <View testID="native-polygon" {...props} />;
}

export function Polyline(props: ViewProps): ReactElement {
  return <View testID="native-polyline" {...props} />;
}
