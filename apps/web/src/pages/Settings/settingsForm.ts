import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { departmentSettingsSchema } from '@rigseat/domain/admin';

// Enabling is the checklist's last step.
export const settingsSchema = departmentSettingsSchema.omit({ enabled: true });

export type SectionProps = { control: Control<z.infer<typeof settingsSchema>> };
