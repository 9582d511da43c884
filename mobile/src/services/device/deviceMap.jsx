import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const REGION_SPAN_DEGREES = 0.01;

function PinMap({ latitude, longitude, style }) {
  const coordinate = { latitude, longitude };
  const region = { ...coordinate, latitudeDelta: REGION_SPAN_DEGREES, longitudeDelta: REGION_SPAN_DEGREES };
  return (
    <MapView style={style} region={region} pointerEvents="none" toolbarEnabled={false} liteMode>
      <Marker coordinate={coordinate} />
    </MapView>
  );
}

export const deviceMap = {
  // On Android, mounting a map in a build without a Maps key crashes the app.
  isAvailable: Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey),
  PinMap,
};
