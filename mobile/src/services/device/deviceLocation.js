import * as Location from 'expo-location';

export const deviceLocation = {
  /** Returns `{ latitude, longitude }`, or null when the user denies the permission. */
  async getPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
