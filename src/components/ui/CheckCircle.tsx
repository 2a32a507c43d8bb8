import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './Icon';

/** Decorative: the row around it carries the checkbox role and state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={clsx(
        'size-6 items-center justify-center rounded-full',
        isChecked ? 'bg-accent-fill' : 'border-2 border-outline',
      )}
    >
      {isChecked && <Icon name="checkmark" size={16} tone="onFill" />}
    </View>
  );
}
