export * from './audio';
export * from './playbackQueue';
export * from './pushToTalk';
