export function echoInput(input: unknown) {
  return input;
}

export function getProcessId() {
  return process.pid;
}

export function getVariable(name: string) {
  return process.env[name];
}

export function throwError(message: string) {
  throw new Error(message);
}

export function crashProcess() {
  process.kill(process.pid, 'SIGKILL');
}

export function blockEventLoop() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}
