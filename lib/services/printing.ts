// PLACEHOLDER: its owner replaces this file.
export type Printing = object;
