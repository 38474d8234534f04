import { apiClient } from './client';

export const fetchEntitlement = () => apiClient.get('/billing/entitlement');

export const submitReceipt = (receipt) => apiClient.post('/billing/receipts', { receipt });
