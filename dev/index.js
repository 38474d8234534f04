import { startApp } from '@sureline/frontend/src/startApp';

startApp();
