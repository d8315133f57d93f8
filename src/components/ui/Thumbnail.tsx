import { MediaImage } from './MediaImage';

interface ThumbnailProps {
  url: string | null;
  size?: number;
}

export function UserThumbnail({ url, size = 48 }: ThumbnailProps) {
  return (
    <MediaImage
      url={url}
      placeholderIcon="person"
      placeholderSize={size / 2}
      className="rounded-full"
      style={{ width: size, height: size }}
    />
  );
}

export function DogThumbnail({ url, size = 48 }: ThumbnailProps) {
  return (
    <MediaImage
      url={url}
      placeholderIcon="paw"
      placeholderSize={size / 2}
      className="rounded-xl"
      style={{ width: size, height: size }}
    />
  );
}
