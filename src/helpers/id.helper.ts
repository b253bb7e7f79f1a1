import { nanoid } from '@reduxjs/toolkit';

/** 72 random bits: short enough to store per log, with no realistic collision. */
const ID_LENGTH = 12;

export function createId(): string {
  return nanoid(ID_LENGTH);
}
