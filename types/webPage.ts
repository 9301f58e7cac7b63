/** Shows the page at `url` and fills its parent. A link on the page opens outside the app. */
export type WebPageProps = {
  url: string;
  /** Called when the request fails or has an error status. */
  onError: () => void;
};
