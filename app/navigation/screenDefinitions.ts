import type { ComponentType } from 'react';

export interface ScreenDefinition {
  component: ComponentType<never>;
  /** A detail is pushed, a form is modal, and a sheet is drawn over the screen that opened it. */
  presentation: 'detail' | 'form' | 'sheet';
}

export type ScreenDefinitions<Routes> = Record<keyof Routes, ScreenDefinition>;
