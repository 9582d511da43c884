import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { spacing } from '#themes/layout.js';
import { FIGURE_NAMES, getFigureColor } from './figureNames.js';

const FIRST_ROW_COUNT = 3;

/** The five figures of `part`. Each opens what is behind it: stock changes, work orders or purchase orders. */
export function FigureTiles({ part, figures }) {
  const { t } = useTranslation('inventory');
  const { formatPartQuantity } = usePartFormatters();
  const navigation = useNavigation();

  function openFigure(figureName) {
    if (figureName === 'inStock') navigation.navigate('StockHistory', { partId: part.id });
    else navigation.navigate('PartFigure', { partId: part.id, figureName });
  }

  return (
    <View style={styles.grid}>
      {FIGURE_NAMES.map((name, index) => {
        const label = t(`figure.${name}`);
        const value = formatPartQuantity(figures[name], part.unit);
        return (
          <Panel
            key={name}
            aria-label={`${label} ${value}`}
            style={[styles.tile, index >= FIRST_ROW_COUNT && styles.wideTile]}
            onPress={() => openFigure(name)}
          >
            <Row gap="xs" style={styles.valueLine}>
              <AppText variant="title" color={getFigureColor(name, figures[name])}>
                {value}
              </AppText>
              <Icon name="chevron-right" size={18} />
            </Row>
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
          </Panel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '30%', gap: 0, padding: spacing.md, paddingRight: spacing.sm },
  wideTile: { minWidth: '45%' },
  valueLine: { justifyContent: 'space-between' },
});
