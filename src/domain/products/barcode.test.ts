import { formatBarcode, parseBarcode } from './barcode';

describe('parseBarcode', () => {
  it.each([
    ['UPC-A', '499000000019', '00499000000019'],
    ['UPC-A with spaces', ' 4 99000 00001 9 ', '00499000000019'],
    ['UPC-A with hyphens', '4-99000-00001-9', '00499000000019'],
    ['UPC-A reported as EAN-13', '0499000000019', '00499000000019'],
    ['EAN-13', '2001234567893', '02001234567893'],
    ['EAN-8', '96385074', '00000096385074'],
    ['GTIN-14', '10499000000016', '10499000000016'],
  ])('pads %s to 14 digits', (_name, text, expected) => {
    expect(parseBarcode(text)).toBe(expected);
  });

  it.each([
    ['01234505', '012000003455'],
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands the UPC-E %s to %s', (upcE, upcA) => {
    expect(parseBarcode(upcE)).toBe(`00${upcA}`);
  });

  it('does not expand eight digits that a scanner reports as EAN-8', () => {
    expect(parseBarcode('01234565', 'ean8')).toBe('00000001234565');
  });

  it.each(['', '499000000018', '49900000001', '000000000000', 'X00ABC12DE'])(
    'rejects "%s"',
    text => {
      expect(parseBarcode(text)).toBeNull();
    },
  );
});

describe('formatBarcode', () => {
  it.each(['499000000019', '012000003455', '2001234567893', '96385074'])(
    'restores the printed digits of %s',
    digits => {
      expect(formatBarcode(parseBarcode(digits))).toBe(digits);
    },
  );
});
