import { startApp } from '@sureline/frontend/src/startApp';
import { devBilling } from './app/devBilling';
import { placeholderAdSlot } from './app/placeholderAdSlot';

startApp({ billing: devBilling, adSlot: placeholderAdSlot });
