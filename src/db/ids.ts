import { nanoid } from '@reduxjs/toolkit';
import { buildScopedId } from '../domain/common/records';

/** Generates an alphanumeric id on the device, so that a replayed write cannot create a duplicate. */
export function generateId(): string {
  return nanoid(16).replace(/[_-]/g, '0');
}

export function generateScopedId(scopeId: string): string {
  return buildScopedId(scopeId, generateId());
}
