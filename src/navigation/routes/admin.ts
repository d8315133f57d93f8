import { adminCaregiverRoutes } from './adminCaregiver';

export const adminRoutes = { ...adminCaregiverRoutes };
