import { nanoid } from '@reduxjs/toolkit';
import { buildScopedId } from '../domain/common/records';

/** Generates a document id on the device, so that a replayed write cannot create a duplicate. */
export function generateScopedId(scopeId: string): string {
  return buildScopedId(scopeId, nanoid(16).replace(/[_-]/g, '0'));
}
