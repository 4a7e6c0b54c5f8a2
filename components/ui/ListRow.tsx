import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { ROW_CORNER_CLASSES, useIsLargeText, type RowPosition } from './layout';
import { useRowInteraction, type RowInteractionProps } from './rowInteraction';
import type { ColorToken, Tone } from './theme';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorToken;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** A string renders as muted text. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-3.5 py-3';

/** The non-interactive content of a row. Its parent must have `ROW_CLASS` or a similar layout. */
export function RowContent({
  title,
  subtitle,
  subtitleColor,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  children,
}: RowContentProps) {
  return (
    <>
      {leading}
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="rowTitle">{title}</AppText>
        {!!subtitle && (
          <AppText variant="meta" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {typeof trailing === 'string' ? (
        <AppText variant="meta" className="max-w-[45%] text-right">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
      {hasChevron && <AppIcon icon={ChevronRight} />}
    </>
  );
}

interface ListRowProps extends RowContentProps, RowInteractionProps {
  /** Draws this row's part of a grouped card. Omit it inside `RowGroup`. */
  position?: RowPosition;
  /** Interactive nodes. They are siblings of the row's pressable area, never its children. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

export function ListRow({ position, leadingControl, trailingControl, ...props }: ListRowProps) {
  const pressableProps = useRowInteraction(props);
  const hasTopBorder = position === 'first' || position === 'only';
  const frameClass = position
    ? `overflow-hidden border-x border-b border-border ${hasTopBorder ? 'border-t' : ''} ${ROW_CORNER_CLASSES[position]}`
    : '';
  const contentClass = `flex-1 ${ROW_CLASS} ${leadingControl ? 'pl-1' : ''} ${trailingControl ? 'pr-1' : ''}`;

  // At large text sizes `trailing` would leave the title no width, so it moves below the subtitle.
  const content =
    useIsLargeText() && props.trailing ? (
      <RowContent {...props} trailing={undefined}>
        {props.children}
        <View className="mt-1 items-start">
          {typeof props.trailing === 'string' ? (
            <AppText variant="meta">{props.trailing}</AppText>
          ) : (
            props.trailing
          )}
        </View>
      </RowContent>
    ) : (
      <RowContent {...props} />
    );

  return (
    <View className={`flex-row items-center bg-card ${frameClass}`}>
      {leadingControl && <View className="pl-1.5">{leadingControl}</View>}
      {pressableProps ? (
        <Pressable className={`${contentClass} active:bg-fill`} {...pressableProps}>
          {content}
        </Pressable>
      ) : (
        <View testID={props.testID} className={contentClass}>
          {content}
        </View>
      )}
      {trailingControl && <View className="pr-2">{trailingControl}</View>}
    </View>
  );
}
