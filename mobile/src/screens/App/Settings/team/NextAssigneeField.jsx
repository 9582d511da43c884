import { isAssignable } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';

/** The user who takes over the open work of `previousUserId`. */
export function NextAssigneeField({ previousUserId, ...fieldProps }) {
  const { t } = useTranslation('settings');
  const isSelectable = (user) => user.id !== previousUserId && isAssignable(user);
  return <RecordField entity="user" label={t('team.reassignTo')} isSelectable={isSelectable} {...fieldProps} />;
}
