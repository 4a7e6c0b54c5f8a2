import { MessageView } from '@/components/ui/MessageView';

export function NoGroupMatches({ onClear }: { onClear: () => void }) {
  return (
    <MessageView
      kind="noMatch"
      title="No matching fish"
      message="Try a species, a variant or a tank’s name."
      secondaryAction={{ label: 'Show all groups', onPress: onClear }}
    />
  );
}
