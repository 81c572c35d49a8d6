import { z } from 'zod';
import { dateKeySchema } from '../common/dates';
import { defineCollection, idSchema, instantSchema } from '../common/records';

const attendanceStatusSchema = z.enum(['present', 'absent', 'excused']);
export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>;

export const ATTENDANCE_STATUS_LABELS: Record<AttendanceStatus, string> = {
  present: 'Present',
  absent: 'Absent',
  excused: 'Excused',
};

/** What coaches entered for one player. An instant of 0 means that the action never happened. */
export const attendanceMarkSchema = z.object({
  playerId: idSchema,
  /** The latest individual choice; null if there is none or it was cleared. */
  explicitStatus: attendanceStatusSchema.nullable(),
  markedAt: instantSchema,
  allPresentAt: instantSchema,
});
export type AttendanceMark = z.infer<typeof attendanceMarkSchema>;

/** `attendance/{playerId}_{groupId}_{date}`, written only by the server. */
const attendanceSchema = attendanceMarkSchema.extend({
  groupId: idSchema,
  date: dateKeySchema,
  status: attendanceStatusSchema.nullable(),
  /** False once the player has left the group, whose staff then cannot read the record. */
  isInGroup: z.boolean(),
});
export type Attendance = z.infer<typeof attendanceSchema>;

const attendanceCountSchema = z.record(attendanceStatusSchema, z.int().nonnegative());
export type AttendanceCount = z.infer<typeof attendanceCountSchema>;

/** A group's recent counts by date. They are stored on the group, which staff read anyway. */
export const attendanceCountsSchema = z.record(dateKeySchema, attendanceCountSchema);
export type AttendanceCounts = z.infer<typeof attendanceCountsSchema>;

export const attendanceCollection = defineCollection('attendance', attendanceSchema);
