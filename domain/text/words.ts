/** The words of `text`, without case, accents, apostrophes or punctuation. */
export const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** "1 day", "2 days" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const firstNameOf = (fullName: string): string => fullName.trim().split(/\s+/)[0] ?? '';
