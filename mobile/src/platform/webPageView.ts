/** A view of an untrusted https page. The page can reach neither the app nor its files. */
export interface WebPageViewProps {
  url: string;
  /** The accessibility label. */
  title: string;
  onLoad(): void;
  /** The page failed to load, or its process ended. */
  onError(): void;
}
