import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconCircle } from './IconCircle';
import { HEADING_MAX_FONT_SCALE, useIsLargeText, useIsShortWindow } from './layout';
import { SceneIllustration } from './TankIllustration';
import { LAGOON_SCENE } from './tankScenes';
import { useThemeColors, type Tone } from './theme';

type MessageKind = 'empty' | 'noMatch' | 'error' | 'offline' | 'permission' | 'loading';

const KIND_DEFAULTS: Record<MessageKind, { icon?: LucideIcon; tone: Tone }> = {
  empty: { tone: 'blue' },
  noMatch: { icon: SearchX, tone: 'gray' },
  error: { icon: TriangleAlert, tone: 'red' },
  offline: { icon: WifiOff, tone: 'amber' },
  permission: { icon: Lock, tone: 'amber' },
  loading: { tone: 'gray' },
};

interface MessageViewProps {
  title: string;
  message?: string;
  kind?: MessageKind;
  /** Replaces the kind's icon or illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Omits the card, for use inside a card or sheet. */
  isPlain?: boolean;
  /** Rendered below the actions. */
  children?: ReactNode;
}

function MessageGraphic({
  kind,
  icon,
  tone,
}: {
  kind: MessageKind;
  icon?: LucideIcon;
  tone?: Tone;
}) {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const sizeClass = isShortWindow || isLargeText ? 'size-24' : 'size-40';
  if (kind === 'loading')
    return <ActivityIndicator aria-hidden size="large" color={colors.primary} />;
  // The graphic is decorative, and would push the main action below the window.
  if (isShortWindow && isLargeText) return null;
  const resolvedIcon = icon ?? KIND_DEFAULTS[kind].icon;
  if (resolvedIcon)
    return <IconCircle icon={resolvedIcon} tone={tone ?? KIND_DEFAULTS[kind].tone} size={72} />;
  return <SceneIllustration scene={LAGOON_SCENE} className={`${sizeClass} rounded-full`} />;
}

export function MessageView({
  title,
  message,
  kind = 'empty',
  icon,
  tone,
  action,
  secondaryAction,
  isPlain = false,
  children,
}: MessageViewProps) {
  const isShortWindow = useIsShortWindow();
  const cardClass = `rounded-2xl border border-border bg-card ${isShortWindow ? 'p-4' : 'px-5 py-6'}`;
  return (
    <View
      className={`items-center ${isShortWindow ? 'gap-3' : 'gap-4'} ${isPlain ? 'py-4' : cardClass}`}
    >
      <MessageGraphic kind={kind} icon={icon} tone={tone} />
      <View aria-live="polite" className="w-full max-w-sm gap-2">
        <AppText
          role="heading"
          variant={kind === 'loading' ? 'rowTitle' : 'detailTitle'}
          maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
          className="text-center"
        >
          {title}
        </AppText>
        {!!message && (
          <AppText color="muted" className="text-center text-[15px]">
            {message}
          </AppText>
        )}
      </View>
      {(action || secondaryAction || children) && (
        <View className="w-full max-w-sm gap-3">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          {children}
        </View>
      )}
    </View>
  );
}
