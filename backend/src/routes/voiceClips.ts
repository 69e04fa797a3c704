import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { listVoiceClips } from '../services/voiceClips';

export function createVoiceClipRouter(dependencies: Dependencies): Router {
  return Router().get('/', async (_request, response) => {
    response.json(await listVoiceClips(dependencies, response.locals.account));
  });
}
