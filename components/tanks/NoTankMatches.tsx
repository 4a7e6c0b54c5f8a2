import { MessageView } from '@/components/ui/MessageView';

export function NoTankMatches({ onClear }: { onClear: () => void }) {
  return (
    <MessageView
      kind="noMatch"
      title="No tanks match"
      message="Search by a tank’s name, or by a species or variant that lives in it."
      secondaryAction={{ label: 'Show all tanks', onPress: onClear }}
    />
  );
}
