import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField.jsx';

export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const action = {
    icon: isVisible ? 'eye-off-outline' : 'eye-outline',
    label: t(isVisible ? 'form.hidePassword' : 'form.showPassword'),
    onPress: () => setIsVisible(!isVisible),
  };
  return (
    <TextField
      kind="password"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      action={action}
      {...fieldProps}
    />
  );
}
