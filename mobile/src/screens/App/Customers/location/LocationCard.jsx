import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '#components/atoms/Panel.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { useAdapters } from '#hooks/useEnvironment.js';
import { hasCoordinates } from '#repositories/customers/coordinates.js';
import { spacing } from '#themes/layout.js';

/** The address of a customer or branch, below its map pin. Where no map is available, the coordinates are text. */
export function LocationCard({ site }) {
  const { t } = useTranslation('customers');
  const { isAvailable, PinMap } = useAdapters().map;
  const { name, address, latitude, longitude } = site;
  const hasPin = hasCoordinates(site);
  if (!address && !hasPin) return null;

  return (
    <Panel style={styles.card}>
      {hasPin && isAvailable && (
        <View accessible role="img" aria-label={t('location.mapOf', { name })} style={styles.mapFrame}>
          <PinMap latitude={Number(latitude)} longitude={Number(longitude)} style={styles.map} />
        </View>
      )}
      {Boolean(address) && <DetailRow icon="map-marker-outline" label={t('terms:field.address')} value={address} />}
      {hasPin && !(isAvailable && address) && (
        <DetailRow icon="crosshairs-gps" label={t('location.coordinates')} value={`${latitude}, ${longitude}`} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  mapFrame: { marginHorizontal: -spacing.lg, pointerEvents: 'none' },
  map: { height: 132 },
});
