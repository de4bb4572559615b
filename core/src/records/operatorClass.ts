import { z } from 'zod';

/** US license classes in ascending order of privileges. */
export const OPERATOR_CLASSES = [
  'Novice',
  'Technician',
  'Technician Plus',
  'General',
  'Advanced',
  'Extra',
] as const;

export const operatorClassSchema = z.enum(OPERATOR_CLASSES);

export type OperatorClass = z.infer<typeof operatorClassSchema>;
