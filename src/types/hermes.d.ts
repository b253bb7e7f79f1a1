// Built-ins of Hermes that the TypeScript preset of React Native omits.
/// <reference lib="es2023.array" />

declare class TextEncoder {
  encode(text: string): Uint8Array;
}
