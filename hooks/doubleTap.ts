const DOUBLE_TAP_DELAY_MS = 400;

/**
 * Await this in a press handler whose action puts another record under the finger. The control
 * ignores presses while its handler is pending, so a second tap cannot act on that record.
 */
export function waitForDoubleTapWindow(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_DELAY_MS));
}
