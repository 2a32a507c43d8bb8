import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { MAX_GROUP_NAME_LENGTH } from '@/constants/limits.generated';
import type { GroupFormValues } from '@/hooks/groups/useGroupForm';
import { validateLength } from '@/utils/validation';

interface GroupNameFieldProps {
  control: Control<GroupFormValues>;
  className?: string;
}

export function GroupNameField({ control, className }: GroupNameFieldProps) {
  const { t } = useTranslation();
  const validateName = (name: string) =>
    name.trim() ? validateLength(name, MAX_GROUP_NAME_LENGTH) : t('groups.form.nameRequired');

  return (
    <FormField
      control={control}
      name="name"
      rules={{ validate: validateName }}
      label={t('groups.form.name')}
      placeholder={t('groups.form.namePlaceholder')}
      characterLimit={MAX_GROUP_NAME_LENGTH}
      autoCapitalize="words"
      returnKeyType="done"
      className={className}
    />
  );
}
