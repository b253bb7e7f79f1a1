import { insertNonBreakingSpaces, shortenName } from './text.helper';
describe('insertNonBreakingSpaces', () => {
  it('makes only the space after a number non-breaking', () => {
    expect(insertNonBreakingSpaces('Taken 8:00 AM')).toBe('Taken 8:00\u00A0AM');
  });
});

describe('shortenName', () => {
  it('keeps a name of 28 characters', () => {
    expect(shortenName('x'.repeat(28))).toBe('x'.repeat(28));
  });

  it('cuts a longer name between code points', () => {
    expect(shortenName('💊'.repeat(29))).toBe(`${'💊'.repeat(27)}…`);
  });
});
