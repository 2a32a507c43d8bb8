import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '@/components/ui/CodeInput';
import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@/constants/limits.generated';
import {
  validateCode,
  validateDisplayName,
  validateEmail,
  validateEnteredPassword,
  validateHandle,
  validateNewPassword,
} from '@/utils/accountRules';

interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

type AccountFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Partial<Pick<FieldProps, 'label' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'>>;

// The keyboard stays open when the return key moves to the next field.
const KEYBOARD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      rules={{ validate: validateEmail }}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...KEYBOARD_PROPS}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.password')}
      rules={{ validate: validateEnteredPassword }}
      isPassword
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
      rules={{ validate: validateNewPassword }}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.displayName')}
      placeholder={t('auth.displayNamePlaceholder')}
      rules={{ validate: validateDisplayName }}
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      {...KEYBOARD_PROPS}
      {...props}
    />
  );
}

export function HandleField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.handle')}
      placeholder={t('auth.handlePlaceholder')}
      hint={t('auth.handleHint')}
      rules={{ validate: validateHandle }}
      prefix="@"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      {...KEYBOARD_PROPS}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: BoundFieldProps<Values> & { onComplete?: () => void }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { validate: validateCode } });
  return (
    <CodeInput
      accessibilityLabel={t('auth.code')}
      value={field.value}
      onChangeText={field.onChange}
      onComplete={onComplete}
      error={fieldState.error?.message}
    />
  );
}
