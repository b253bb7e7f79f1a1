export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
