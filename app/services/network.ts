/** The phone's connectivity. It is a hint: only a request shows that the server is reachable. */
export interface NetworkService {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
