import { trackingText } from '../../i18n/tracking';
import { ActiveServiceScreen } from '../../screens/active-service/containers/ActiveServiceScreen';
import { LiveMapScreen } from '../../screens/live-map/containers/LiveMapScreen';
import { ServiceReportScreen } from '../../screens/service-report/containers/ServiceReportScreen';

export const trackingRoutes = {
  ActiveService: {
    screen: ActiveServiceScreen,
    linking: 'reserva/:bookingId/servicio',
    options: { title: trackingText.titles.activeService },
  },
  LiveMap: {
    screen: LiveMapScreen,
    linking: 'reserva/:bookingId/mapa',
    options: { title: trackingText.titles.liveMap },
  },
  ServiceReport: {
    screen: ServiceReportScreen,
    linking: 'reserva/:bookingId/reporte',
    options: { title: trackingText.titles.report },
  },
};
