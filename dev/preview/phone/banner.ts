const SHOWN_FOR_MS = 8000;

/** Stands in for the phone's own system. Journeys read the same words from the console. */
export function showBanner(title: string, body: string, onPress?: () => void): void {
  console.info(`[phone] ${title}: ${body}`);
  clearBanner();
  const banner = Object.assign(document.createElement('button'), {
    className: 'banner',
    textContent: `${title}\n${body}`,
    title: body,
    onclick() {
      banner.remove();
      onPress?.();
    },
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_FOR_MS);
}

export const clearBanner = () => document.querySelector('.banner')?.remove();
