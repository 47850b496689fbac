import { useQuery } from '@tanstack/react-query';
import { browserMedia } from '../phone/media';

export function StoredPhoto({ mediaKey, label }: { mediaKey: string; label: string }) {
  const { data, error } = useQuery({
    queryKey: ['photo', mediaKey],
    queryFn: () => browserMedia.get(mediaKey),
  });
  return data ? <img alt={label} src={data} /> : <small>{error?.message ?? label}</small>;
}
