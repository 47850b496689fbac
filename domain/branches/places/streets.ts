const WORDS =
  /\d|\b(road|rd|street|lane|avenue|way|drive|place|square|sq|parade|walk|row|terrace|crescent|court|broadway|arcade|precinct|mall|centre|house|buildings?|chambers|floor|level|unit|estate|campus|library|university|retail|shopping|market)\b|\bst$|^the /i;

/** Whether a line of an address reads as something smaller than a suburb or a village. */
export const isStreetOrBuilding = (line: string): boolean => WORDS.test(line);
