import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { ROW_CLASS, RowContent } from './ListRow';
import type { Tone } from './theme';

interface DisclosureProps {
  title: string;
  summary?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isInitiallyExpanded?: boolean;
  /** Expands the section, so that a field's error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

/** A collapsible form section, for use inside `RowGroup`. */
export function Disclosure({
  title,
  summary,
  icon,
  tone,
  isInitiallyExpanded = false,
  hasError = false,
  children,
}: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // Stored in state so that the section stays expanded while the error is being corrected.
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={`${ROW_CLASS} active:bg-fill`}
      >
        <RowContent
          title={title}
          subtitle={summary}
          icon={icon}
          tone={tone}
          trailing={<AppIcon icon={isExpanded ? ChevronUp : ChevronDown} color="foreground" />}
        />
      </Pressable>
      {isExpanded && <View className="gap-3 px-3.5 pb-3.5 pt-1">{children}</View>}
    </View>
  );
}
