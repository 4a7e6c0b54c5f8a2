// PLACEHOLDER: its owner replaces this file.
export type Scanner = object;
