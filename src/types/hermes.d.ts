// Hermes has `findLast`, which the TypeScript preset of React Native omits.
/// <reference lib="es2023.array" />
