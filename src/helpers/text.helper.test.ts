import { insertNonBreakingSpaces, shortenName } from './text.helper';

describe('insertNonBreakingSpaces', () => {
  it('allows a break after a code such as D3', () => {
    expect(insertNonBreakingSpaces('D3 will')).toBe('D3 will');
  });

  it('keeps a count and its total on one line', () => {
    expect(insertNonBreakingSpaces('5 of 14')).toBe('5\u00A0of\u00A014');
  });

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
