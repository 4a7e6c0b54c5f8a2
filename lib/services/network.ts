/** A hint only: a request's own result decides whether the server is reachable. */
export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
