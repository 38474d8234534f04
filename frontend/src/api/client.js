import axios from 'axios';
import { getServices } from '../config/services';
import { getActiveUserId, getSession, removeSession } from '../stores/sessionStore';

const REQUEST_TIMEOUT_MS = 20_000;
const UNREACHABLE_MESSAGE = "We couldn't reach Sureline. Check your connection and try again.";

/** A failed request. `status` is 0 without a response. `message` is written for users. */
export class ApiError extends Error {
  constructor({ status = 0, code = 'unreachable', message = UNREACHABLE_MESSAGE, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }

  /** True when the API itself refused the request, so that repeating it would not help. */
  get isRefusal() {
    return this.code !== 'unreachable' && this.status < 500 && ![408, 429].includes(this.status);
  }
}

/** Requests are made as the active user, or as the stored session named by `config.userId`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

function addCredentials(config) {
  config.baseURL = getServices().serverUrl;
  config.userId ??= getActiveUserId();
  config.token = getSession(config.userId)?.token;
  if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
  return config;
}

async function throwApiError({ response, config }) {
  const status = response?.status;
  // A 401 for a token that has since been replaced says nothing about the current session.
  if (status === 401 && config.token && config.token === getSession(config.userId)?.token) {
    await removeSession(config.userId);
  }
  throw new ApiError({ ...response?.data?.error, status });
}

// Synchronous, so that the request belongs to the user who was active at the call.
apiClient.interceptors.request.use(addCredentials, null, { synchronous: true });
apiClient.interceptors.response.use((response) => response.data, throwApiError);
