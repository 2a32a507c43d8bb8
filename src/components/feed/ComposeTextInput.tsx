import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_POST_LENGTH } from '@/constants/limits.generated';
import type { PostDraft } from '@/hooks/feed/useComposePost';
import { validateLength } from '@/utils/validation';

interface ComposeTextInputProps {
  control: Control<PostDraft>;
  isEditable: boolean;
}

export function ComposeTextInput({ control, isEditable }: ComposeTextInputProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => validateLength(text, MAX_POST_LENGTH) },
  });
  return (
    <>
      <TextInput
        ref={ref}
        accessibilityLabel={t('feed.textLabel')}
        placeholder={t('feed.textPlaceholder')}
        value={value}
        onChangeText={onChange}
        editable={isEditable}
        multiline
        autoFocus
        textAlignVertical="top"
        className="max-h-56 min-h-11 p-0"
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
