// PLACEHOLDER: its owner replaces this file.
export type CloudFiles = object;
