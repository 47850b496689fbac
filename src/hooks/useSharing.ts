import { useAction } from './useAction';

export const useCopyText = () => useAction(({ device }, text: string) => device.copyText(text));

export const useShareText = (title: string) =>
  useAction(({ device }, text: string) => device.shareText(text, title));
