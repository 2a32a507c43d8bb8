import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { Text } from './Text';

interface SettingsSectionProps {
  title?: string;
  footer?: string;
  /** Rows; the section draws the dividers between them. */
  children: ReactNode;
}

/** An inset card with its own margins, for a `Screen` with the `page` background. */
export function SettingsSection({ title, footer, children }: SettingsSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="mx-4 mb-4 mt-2 gap-2">
      {title ? (
        <Text role="heading" variant="footnote" weight="semibold" tone="secondary" className="px-4">
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-2xl bg-surface">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={16} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="footnote" tone="secondary" className="px-4">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
