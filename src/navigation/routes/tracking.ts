import { ActiveServiceScreen } from '../../screens/active-service/containers/ActiveServiceScreen';
import { LiveMapScreen } from '../../screens/live-map/containers/LiveMapScreen';
import { ServiceReportScreen } from '../../screens/service-report/containers/ServiceReportScreen';

export const trackingRoutes = {
  ActiveService: {
    screen: ActiveServiceScreen,
    linking: 'reserva/:bookingId/servicio',
    options: { title: 'Servicio' },
  },
  LiveMap: {
    screen: LiveMapScreen,
    linking: 'reserva/:bookingId/mapa',
    options: { title: 'En vivo' },
  },
  ServiceReport: {
    screen: ServiceReportScreen,
    linking: 'reserva/:bookingId/reporte',
    options: { title: 'Reporte' },
  },
};
