// PLACEHOLDER: its owner replaces this file.
export type ImageService = object;
