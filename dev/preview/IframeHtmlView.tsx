import type { SyntheticEvent } from 'react';
import type { HtmlViewProps } from '../../src/adapters/types';

/** Stands in for the phone's web view: no scripts, and links are reported instead of followed. */
export function IframeHtmlView({ html, onLinkPress }: HtmlViewProps) {
  function interceptLinks({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    for (const link of currentTarget.contentDocument?.querySelectorAll('a') ?? []) {
      link.addEventListener('click', (event) => {
        event.preventDefault();
        onLinkPress(link.getAttribute('href') ?? '');
      });
    }
  }
  return (
    <iframe
      title="Message"
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={interceptLinks}
      style={{ flex: 1, border: 0 }}
    />
  );
}
