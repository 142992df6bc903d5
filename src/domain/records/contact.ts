import { z } from 'zod';

import { idField, nameField, orderField, phoneField, recordFields } from './fields';
import { COUNT_LIMITS, TEXT_LIMITS } from './limits';

const messageTemplateSchema = z.object({
  id: idField,
  contactId: idField,
  text: z.string().min(1).max(TEXT_LIMITS.message),
  order: orderField,
});

export const contactSchema = z
  .object({
    ...recordFields,
    name: nameField,
    phone: phoneField.or(z.literal('')),
    relation: z.string().max(TEXT_LIMITS.relation).nullable(),
    isEmergency: z.boolean(),
    order: orderField,
    /** Ascending by `order`. */
    messageTemplates: z.array(messageTemplateSchema).max(COUNT_LIMITS.messageTemplates),
  })
  .refine((contact) => contact.deleted || contact.name !== '', { path: ['name'] })
  .refine((contact) => contact.deleted || contact.phone !== '', { path: ['phone'] });

export type MessageTemplate = z.infer<typeof messageTemplateSchema>;
export type Contact = z.infer<typeof contactSchema>;
