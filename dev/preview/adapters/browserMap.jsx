import { deviceLocation } from '@wrenchbook/mobile/services/device/deviceLocation.js';
import { View } from 'react-native';

/** A drawn street grid: the preview loads no map tiles. */
function PinMap({ style }) {
  return (
    <View style={style}>
      <svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <rect width="360" height="160" fill="#E8EBE4" />
        <path d="M0 52 360 28M0 124 360 100M70 0 86 160M200 0 216 160M306 0 322 160" stroke="#FFFFFF" strokeWidth="9" />
        <path d="M180 92c-9-13-14-20-14-28a14 14 0 0 1 28 0c0 8-5 15-14 28z" fill="#D93025" />
        <circle cx="180" cy="64" r="5" fill="#FFFFFF" />
      </svg>
    </View>
  );
}

export const browserMap = { isAvailable: true, PinMap };
export const browserLocation = deviceLocation;
