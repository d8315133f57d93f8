import { adminBookingText, incidentText } from '../../i18n/admin';
import { AdminBookingScreen } from '../../screens/admin-booking/containers/AdminBookingScreen';
import { AdminIncidentScreen } from '../../screens/admin-incident/containers/AdminIncidentScreen';
import { adminCaregiverRoutes } from './adminCaregiver';

export const adminRoutes = {
  ...adminCaregiverRoutes,
  AdminBooking: {
    screen: AdminBookingScreen,
    linking: 'admin/reserva/:bookingId',
    options: { title: adminBookingText.title },
  },
  AdminIncident: {
    screen: AdminIncidentScreen,
    linking: 'admin/caso/:incidentId',
    options: { title: incidentText.title },
  },
};
