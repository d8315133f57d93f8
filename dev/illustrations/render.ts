import sharp from 'sharp';

export type IllustrationKind = 'portrait' | 'idCard' | 'home' | 'dog' | 'park';

export function renderIllustration(_kind: IllustrationKind, variant: number): Promise<Buffer> {
  const background = `hsl(${(variant * 47) % 360}, 40%, 70%)`;
  return sharp({ create: { width: 400, height: 300, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
