import fontGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import iconGlyphs from './iconGlyphs.json';

test('each icon has the code point that the installed font gives its name', () => {
  expect(fontGlyphs).toMatchObject(iconGlyphs);
});
