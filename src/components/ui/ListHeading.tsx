import { Text } from './Text';

export function ListHeading({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="label"
      weight="semibold"
      tone="secondary"
      className="px-4 pb-1 pt-4"
    >
      {title}
    </Text>
  );
}
