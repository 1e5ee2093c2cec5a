const FRAME_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 600;
/** On Android a capture can stay pending forever. */
const FRAME_TIMEOUT_MS = 4_000;
const MAX_CONSECUTIVE_FAILURES = 4;

interface CaptureLoopOptions {
  /** Must clean up after itself, because its result is dropped after a timeout or a stop. */
  readFrame: () => Promise<string>;
  onText: (text: string) => void;
  /** Called once, with the last error, when the loop gives up. */
  onFailure: (error: unknown) => void;
}

/** Reads one frame at a time, since iOS rejects a second capture. Returns the stop function. */
export function startCaptureLoop({ readFrame, onText, onFailure }: CaptureLoopOptions): () => void {
  let isStopped = false;
  let failureCount = 0;
  /** The pending frame's timeout, or the delay before the next frame. */
  let timer: ReturnType<typeof setTimeout>;

  function captureFrame() {
    const timeout = new Promise<never>((_, reject) => {
      const error = new Error(`readFrame did not settle within ${FRAME_TIMEOUT_MS} ms`);
      timer = setTimeout(() => reject(error), FRAME_TIMEOUT_MS);
    });
    Promise.race([readFrame(), timeout]).then(handleText, handleError);
  }

  function handleText(text: string) {
    if (isStopped) return;
    clearTimeout(timer);
    failureCount = 0;
    timer = setTimeout(captureFrame, FRAME_INTERVAL_MS);
    onText(text);
  }

  function handleError(error: unknown) {
    if (isStopped) return;
    clearTimeout(timer);
    failureCount += 1;
    if (failureCount < MAX_CONSECUTIVE_FAILURES) timer = setTimeout(captureFrame, RETRY_DELAY_MS);
    else onFailure(error);
  }

  captureFrame();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
