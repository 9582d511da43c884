import { AppText } from '../../atoms/AppText.jsx';
import { Row } from '../../atoms/Row.jsx';
import { Stepper } from '../Stepper.jsx';
import { FieldFrame } from './FieldFrame.jsx';

export function QuantityField({ label, hint, error, value, onChange, unit }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="md">
        <Stepper label={label} value={value} onChange={onChange} hasError={Boolean(error)} />
        {Boolean(unit) && <AppText color="textSecondary">{unit}</AppText>}
      </Row>
    </FieldFrame>
  );
}
