/** The URLs with which the OS opens the app. */
export interface LinkSource {
  /** Also reports the URL that launched the app. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
