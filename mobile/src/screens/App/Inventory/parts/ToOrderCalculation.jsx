import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '#components/atoms/AppText.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { spacing } from '#themes/layout.js';
import { getFigureColor } from './figureNames.js';

const TERMS = [
  { name: 'minQty', operator: '' },
  { name: 'toPlan', operator: '+' },
  { name: 'inStock', operator: '−' },
  { name: 'toReceive', operator: '−' },
];

/** How the other four figures of `part` give "to order". */
export function ToOrderCalculation({ part, figures }) {
  const { t } = useTranslation('inventory');
  const { formatPartQuantity } = usePartFormatters();

  function renderTerm({ name, operator }) {
    return (
      <Row key={name} accessible>
        <AppText color="textSecondary" style={styles.operator}>
          {operator}
        </AppText>
        <AppText style={styles.label}>{t(`figure.${name}`)}</AppText>
        <RowFigure value={formatPartQuantity(figures[name], part.unit)} color={getFigureColor(name, figures[name])} />
      </Row>
    );
  }

  return (
    <Panel>
      {TERMS.map(renderTerm)}
      <Divider bold />
      {renderTerm({ name: 'toOrder', operator: '' })}
    </Panel>
  );
}

const styles = StyleSheet.create({ operator: { minWidth: spacing.md }, label: { flex: 1 } });
