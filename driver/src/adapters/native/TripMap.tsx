import type { Coordinates } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, type Region } from 'react-native-maps';
import { BRAND_COLORS } from '../../constants/tokens';
import type { TripMapProps } from '../tripMap';

// About 1 km, so that two pins at one address still show the surrounding streets.
const MIN_SPAN_DEGREES = 0.01;
// MapKit throws for a larger latitude span.
const MAX_SPAN_DEGREES = 180;
// Keeps both pins in the middle third, clear of the buttons that Trip detail draws over the map.
const SPAN_PADDING_FACTOR = 3;

function getSpan(firstDegrees: number, secondDegrees: number): number {
  const paddedSpan = Math.abs(firstDegrees - secondDegrees) * SPAN_PADDING_FACTOR;
  return Math.min(Math.max(paddedSpan, MIN_SPAN_DEGREES), MAX_SPAN_DEGREES);
}

// fitToCoordinates fails until the map is both ready and laid out.
function getRegion({ pickup, drop }: TripMapProps): Region {
  return {
    latitude: (pickup.lat + drop.lat) / 2,
    longitude: (pickup.lon + drop.lon) / 2,
    latitudeDelta: getSpan(pickup.lat, drop.lat),
    longitudeDelta: getSpan(pickup.lon, drop.lon),
  };
}

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function TripMap({ pickup, drop }: TripMapProps): ReactElement {
  const region = getRegion({ pickup, drop });

  return (
    <View className="flex-1" pointerEvents="none">
      <MapView
        // initialRegion is read once, so new coordinates need a new view.
        key={Object.values(region).join()}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        toolbarEnabled={false}
      >
        <Marker
          title="Pickup"
          titleVisibility="visible"
          coordinate={toLatLng(pickup)}
          pinColor={BRAND_COLORS.gold}
        />
        <Marker
          title="Drop"
          titleVisibility="visible"
          coordinate={toLatLng(drop)}
          pinColor={BRAND_COLORS.navy}
        />
      </MapView>
    </View>
  );
}
