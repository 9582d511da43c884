import { AppText } from '#components/atoms/AppText.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { Stepper } from '#components/molecules/Stepper.jsx';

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
