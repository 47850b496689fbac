import { useQuery } from '@tanstack/react-query';
import { pretendMedia } from '../../pretendMedia';
import { browserShelf } from '../phone/media';

interface StoredProps {
  mediaKey: string;
  label: string;
}

const staffMedia = pretendMedia(browserShelf, async () => ({ isStaff: true }));

const useStored = (mediaKey: string) =>
  useQuery({ queryKey: ['photo', mediaKey], queryFn: () => staffMedia.get(mediaKey) });

export function StoredPhoto({ mediaKey, label }: StoredProps) {
  const { data, error } = useStored(mediaKey);
  return data ? <img alt={label} src={data} /> : <small>{error?.message ?? label}</small>;
}

export function StoredPdf({ mediaKey, label }: StoredProps) {
  const { data, error } = useStored(mediaKey);
  if (!data) return <small>{error?.message ?? label}</small>;
  return (
    <a href={data} target="_blank" rel="noreferrer">
      {label}
    </a>
  );
}
