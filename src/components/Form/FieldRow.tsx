import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { Row } from '../Layout/Flex';

const MIN_FIELD_WIDTH = 138;

/** Fields of equal width side by side, or stacked when they do not fit. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useFontScale(),
  };
  return (
    <Row wraps align="flex-start">
      {Children.map(children, field => (
        <View style={cellStyle}>{field}</View>
      ))}
    </Row>
  );
}
