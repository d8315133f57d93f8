import { startWebServer } from './webServer';

startWebServer();
