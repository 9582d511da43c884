import { useTranslation } from 'react-i18next';
import { CheckRow } from '#components/molecules/CheckRow.jsx';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';

/** A choice among `roles`, each with what it may do. */
export function RoleField({ roles, value, onChange, ...frameProps }) {
  const { t } = useTranslation('settings');
  return (
    <FieldFrame {...frameProps}>
      <RowGroup>
        {roles.map((role) => (
          <CheckRow
            key={role}
            role="radio"
            title={t(`terms:value.${role}`)}
            subtitle={t(`team.roleHint.${role}`)}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
