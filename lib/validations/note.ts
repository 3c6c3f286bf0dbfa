import { z } from 'zod';

import { communicationNotes } from '@/lib/db/schema';

import { day, paragraph } from './fields';

export const CHANNELS = communicationNotes.channel.enumValues;

export const noteSchema = z.object({ day, channel: z.enum(CHANNELS), summary: paragraph });
