import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { BAR_MAX_FONT_SCALE } from '@/components/ui/layout';

/** A sheet's footer: the submit button below a summary of its result. */
export function SheetSubmit({ summary, ...action }: ButtonAction & { summary?: string }) {
  return (
    <>
      {!!summary && (
        <AppText variant="meta" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-center">
          {summary}
        </AppText>
      )}
      <Button {...action} />
    </>
  );
}
