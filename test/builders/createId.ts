let idCount = 0;

export function createId(prefix: string) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}
