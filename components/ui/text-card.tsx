import { TitledCard } from './card';
import { Text } from './text';

/** A record's free text. It renders nothing without any. */
export function TextCard({ title, text }: { title: string; text: string | null }) {
  if (text === null) return null;
  return (
    <TitledCard title={title} icon="reader-outline">
      <Text selectable>{text}</Text>
    </TitledCard>
  );
}
