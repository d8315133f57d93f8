import { adminCaregiverText, adminVerificationText } from '../../i18n/adminCaregivers';
import { AdminCaregiverScreen } from '../../screens/admin-caregiver/containers/AdminCaregiverScreen';
import { AdminVerificationScreen } from '../../screens/admin-caregiver/containers/AdminVerificationScreen';

export const adminCaregiverRoutes = {
  AdminVerification: {
    screen: AdminVerificationScreen,
    linking: 'admin/verificacion/:caregiverId',
    options: { title: adminVerificationText.title },
  },
  AdminCaregiver: {
    screen: AdminCaregiverScreen,
    linking: 'admin/cuidador/:caregiverId',
    options: { title: adminCaregiverText.title },
  },
};
