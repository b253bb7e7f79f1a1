import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Column, Row } from '../Layout/Flex';

const MIN_FIELD_WIDTH = 138;

/** Fields of equal width side by side, or stacked when they do not fit. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wraps align="flex-start">
      {Children.map(children, field => (
        <Column minWidth={MIN_FIELD_WIDTH}>{field}</Column>
      ))}
    </Row>
  );
}
