// Preload with `node --import`. Unlike `--import tsx`, it also applies in worker threads on Node 20.
import { register } from 'tsx/esm/api';

register();
