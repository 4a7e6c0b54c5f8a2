import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useIsLargeText } from './layout';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isRequired?: boolean;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Layout classes only, such as `flex-1`. */
  className?: string;
}

export function getFieldBoxClass(hasError: boolean, isFocused = false): string {
  const stateClass = hasError
    ? 'border-red bg-red-soft'
    : `bg-fill ${isFocused ? 'border-primary' : 'border-border'}`;
  return `min-h-12 flex-row items-center gap-2 rounded-2xl border px-3.5 ${stateClass}`;
}

export function FieldError({ message }: { message?: string }) {
  const isLargeText = useIsLargeText();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className={isLargeText ? 'pt-1.5' : 'pt-0.5'}>
        <AppIcon icon={CircleAlert} color="red" size={isLargeText ? 22 : 15} />
      </View>
      <AppText variant="meta" color="red" className="shrink">
        {message}
      </AppText>
    </View>
  );
}

export function FieldFrame({
  label,
  error,
  hint,
  isRequired,
  isLabelHidden,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <View className="flex-row gap-1">
          <AppText variant="label" className="shrink">
            {label}
          </AppText>
          {isRequired && (
            <AppText aria-hidden variant="label" color="red">
              *
            </AppText>
          )}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {!error && !!hint && <AppText variant="meta">{hint}</AppText>}
    </View>
  );
}

/** Fields side by side, each with `className="flex-1"`. They stack at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  if (!isLargeText) return <View className="flex-row items-start gap-3">{children}</View>;
  // Each field keeps a row as its parent, so that `flex-1` still applies to its width.
  return (
    <View className="gap-3">
      {Children.map(children, (child) => child && <View className="flex-row">{child}</View>)}
    </View>
  );
}
