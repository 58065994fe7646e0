import type { ActionContext } from '@/actions/context';
import { createRequiredContext } from '@/services/createRequiredContext';

export const [AppContext, useActionContext] = createRequiredContext<ActionContext>('AppContext');
