import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { FormHeading } from '#components/molecules/fields/FormHeading.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { parseCoordinatePair } from '#repositories/customers/coordinates.js';

const COORDINATE_DECIMALS = 6;

/** The `latitude` and `longitude` of `form`: typed, pasted as a pair, or taken from the phone's position. */
export function CoordinateFields({ form }) {
  const { t } = useTranslation('customers');
  const { location } = useAdapters();
  const [failure, setFailure] = useState(null);

  const [fillInPosition, isLocating] = useAsyncAction(async () => {
    let position;
    try {
      position = await location.getPosition();
    } catch {
      // The platform rejects when location services are off or no position can be determined.
      return setFailure('unavailable');
    }
    if (!position) return setFailure('denied');
    setFailure(null);
    form.setValues({
      latitude: position.latitude.toFixed(COORDINATE_DECIMALS),
      longitude: position.longitude.toFixed(COORDINATE_DECIMALS),
    });
  });

  function renderField(name) {
    const field = form.getField(name);
    function handleChange(text) {
      const isPasted = text.length > (field.value?.length ?? 0) + 1;
      form.setValues((isPasted && parseCoordinatePair(text)) || { [name]: text });
    }
    return <DecimalField isSigned {...field} onChange={handleChange} />;
  }

  const settingsAction = { label: t('location.settings'), onPress: () => Linking.openSettings() };
  return (
    <Column gap="md">
      <FormHeading title={t('location.title')} />
      <ActionButton
        variant="outlined"
        icon="crosshairs-gps"
        label={t('location.useCurrent')}
        isLoading={isLocating}
        onPress={fillInPosition}
      />
      {failure && (
        <InlineMessage
          tone="warning"
          message={t(`location.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
      <FieldRow>
        {renderField('latitude')}
        {renderField('longitude')}
      </FieldRow>
    </Column>
  );
}
