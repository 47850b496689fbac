import once from 'lodash-es/once';

/**
 * A regular expression that is built when it is first used. One that names Unicode properties takes
 * milliseconds to build, and V8 builds a literal as it loads the file, though most text never needs it.
 */
export const lazyPattern = (source: string, flags: string) => once(() => new RegExp(source, flags));
