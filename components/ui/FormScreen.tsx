import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { confirmDiscard } from './confirmDiscard';
import { ButtonRow, FooterBar } from './FooterBar';
import { GUTTER, useIsLargeText, useListContentStyle } from './layout';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SectionHeader } from './SectionHeader';
import type { PressHandler } from './useAsyncPress';

interface FormScreenProps {
  title: string;
  eyebrow?: string;
  /** Leaving the screen asks first, unless `onSubmit` or one of the actions is pending. */
  isDirty: boolean;
  /** Must navigate before the promise that it returns settles. */
  onSubmit: PressHandler;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Buttons below the fields, such as "Save and add another" and "Delete tank". */
  secondaryAction?: ButtonAction;
  destructiveAction?: ButtonAction;
  headerActions?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function FormScreen({
  title,
  eyebrow,
  isDirty,
  onSubmit,
  submitLabel = 'Save',
  isSubmitDisabled,
  secondaryAction,
  destructiveAction,
  headerActions,
  scrollViewRef,
  children,
}: FormScreenProps) {
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const isLargeText = useIsLargeText();
  const [footerHeight, setFooterHeight] = useState(0);
  const isActionPending = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isActionPending.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function runAction(action: PressHandler) {
    if (isActionPending.current) return;
    isActionPending.current = true;
    try {
      await action();
    } finally {
      isActionPending.current = false;
    }
  }

  return (
    <Screen>
      <ScreenHeader title={title} eyebrow={eyebrow} leading="close" actions={headerActions} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyle}
      >
        {children}
        {secondaryAction && (
          <Button
            variant="secondary"
            {...secondaryAction}
            onPress={() => runAction(secondaryAction.onPress)}
          />
        )}
        {destructiveAction && (
          <Button
            variant="destructive"
            {...destructiveAction}
            onPress={() => runAction(destructiveAction.onPress)}
          />
        )}
      </KeyboardAwareScrollView>
      <FooterBar isSticky onHeightChange={setFooterHeight}>
        <ButtonRow>
          {/* Stacked buttons would cover the fields above the keyboard. The header has Close. */}
          {!isLargeText && (
            <Button
              variant="secondary"
              label="Cancel"
              className="min-w-[32%]"
              onPress={() => navigation.goBack()}
            />
          )}
          <Button
            label={submitLabel}
            className="flex-1"
            isDisabled={isSubmitDisabled}
            onPress={() => runAction(onSubmit)}
          />
        </ButtonRow>
      </FooterBar>
    </Screen>
  );
}

/** An optional heading and a card of fields. */
export function FormSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <>
      {!!title && <SectionHeader title={title} />}
      <Card className="gap-3">{children}</Card>
    </>
  );
}
