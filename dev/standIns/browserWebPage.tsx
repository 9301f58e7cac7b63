import { useEffect, useEffectEvent, useState } from 'react';
import type { WebPageProps } from '@/types/webPage';

async function fetchHtml(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return (await response.text()).replace('<head>', `<head><base href="${url}" target="_blank">`);
}

/** The server's pages refuse to load in a frame, so the frame gets a copy of their HTML. */
export default function BrowserWebPage({ url, onError }: WebPageProps) {
  const [html, setHtml] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    fetchHtml(url).then(setHtml, () => reportError());
  }, [url]);

  return html ? <iframe title={url} srcDoc={html} style={{ flex: 1, border: 0 }} /> : null;
}
