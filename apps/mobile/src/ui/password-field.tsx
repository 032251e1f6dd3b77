import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { TextField, type TextFieldProps } from './text-field';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      suffix={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
