// The functions' logger keeps the console that it first finds, so a worker's files share one list.

/** Every line logged during this file. Tests provoke many errors, so they are not printed. */
export const serverLog = (globalThis.serverLog ??= []);
serverLog.length = 0;

for (const level of ['debug', 'info', 'warn', 'error']) {
  console[level] = (...parts) => serverLog.push(parts.join(' '));
}
