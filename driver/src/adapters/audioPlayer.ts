export type { AudioPlayer, PlaybackListener } from '@amberlane/contracts/talk';
