import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useRowInteraction, type RowInteractionProps } from './rowInteraction';

const PADDING_CLASSES = { regular: 'p-3.5', compact: 'p-2.5', none: 'overflow-hidden' };

interface CardProps extends RowInteractionProps {
  children: ReactNode;
  padding?: keyof typeof PADDING_CLASSES;
  /** Layout classes only, such as `flex-row items-center gap-3`. */
  className?: string;
}

export function Card({ children, padding = 'regular', className = '', ...interaction }: CardProps) {
  const pressableProps = useRowInteraction(interaction);
  const { isSelected, testID } = interaction;
  const cardClass = `rounded-2xl border bg-card ${isSelected ? 'border-primary' : 'border-border'} ${PADDING_CLASSES[padding]} ${className}`;

  if (!pressableProps) {
    return (
      <View testID={testID} className={cardClass}>
        {children}
      </View>
    );
  }
  return (
    <Pressable className={`${cardClass} active:bg-fill`} {...pressableProps}>
      {children}
      {isSelected && (
        <View className="pointer-events-none absolute inset-0 rounded-[15px] border border-primary" />
      )}
    </Pressable>
  );
}

/** A card that draws a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-card">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
