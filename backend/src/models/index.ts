export * from './accounts';
export * from './duty';
export * from './expenses';
export * from './faces';
export * from './media';
export * from './trips';
export * from './vehicles';
export * from './voiceClips';
