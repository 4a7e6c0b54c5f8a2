import { ModalSheet } from './ModalSheet';
import { OptionList, type OptionListProps, type OptionValue } from './OptionList';

interface OptionSheetProps<Value extends OptionValue> extends OptionListProps<Value> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Also called after a selection. */
  onClose: () => void;
}

export function OptionSheet<Value extends OptionValue>({
  isVisible,
  title,
  subtitle,
  onClose,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  return (
    <ModalSheet isList isVisible={isVisible} title={title} subtitle={subtitle} onClose={onClose}>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          onClose();
          return onSelect(value);
        }}
      />
    </ModalSheet>
  );
}
