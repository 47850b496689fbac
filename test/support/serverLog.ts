// Jest loads this before each server test. The functions' logger keeps the console that it finds.

/** Every line that the server has logged. Tests provoke many errors, so they are not printed. */
export const serverLog = [];

for (const level of ['debug', 'info', 'warn', 'error']) {
  console[level] = (...parts) => serverLog.push(parts.join(' '));
}
