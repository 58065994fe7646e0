import { z } from 'zod';

export const contentIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const contentTextSchema = z.string().regex(/\S/);
