/** For a process that `runCapped` starts. A library's own threads cannot be interrupted, so this ends the process. */
export function endAboveMegabytes(megabytes) {
  setInterval(() => {
    if (process.memoryUsage.rss() > megabytes * 1024 * 1024) process.kill(process.pid, 'SIGKILL');
  }, 2).unref();
}
