import axios from 'axios';
import { convertDownloadError, convertHttpError, createUnreachableError } from './apiErrors.js';

const REQUEST_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/**
 * The app's only HTTP client. Its methods return the response body and throw DomainErrors.
 * `token` goes only to `serverUrl`. `onUnauthenticated` is called when the server no longer accepts it.
 */
export function createApiClient({ serverUrl, token, timeoutMs, onUnauthenticated }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const activeControllers = new Set();
  let isClosed = false;
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    headers,
    timeout: timeoutMs ?? REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  async function sendRequest({ signal, ...config }) {
    const controller = new AbortController();
    signal?.addEventListener('abort', () => controller.abort());
    if (isClosed || signal?.aborted) controller.abort();
    activeControllers.add(controller);
    try {
      return await http.request({ ...config, signal: controller.signal });
    } catch (httpError) {
      const error = convertHttpError(httpError);
      if (error.code === 'unauthenticated') onUnauthenticated?.();
      throw error;
    } finally {
      activeControllers.delete(controller);
    }
  }

  async function requestJson(config) {
    const { status, data } = await sendRequest(config);
    // A Wi-Fi sign-in page answers every request with 200 and HTML.
    if (status === 200 && typeof data !== 'object') throw createUnreachableError(`${config.url} did not return JSON`);
    return data;
  }

  /** Stores the response at `path` through the `files` adapter, which streams it to disk. Returns the file's URI. */
  async function downloadFile(url, { params, files, path }) {
    try {
      return await files.downloadFile({ uri: http.getUri({ url, params }), headers }, path);
    } catch (downloadError) {
      const error = convertDownloadError(downloadError);
      if (error.code === 'unauthenticated') onUnauthenticated?.();
      throw error;
    }
  }

  return {
    get: (url, params) => requestJson({ url, params }),
    post: (url, data) => requestJson({ method: 'POST', url, data: data ?? {} }),
    patch: (url, data) => requestJson({ method: 'PATCH', url, data }),
    delete: (url) => requestJson({ method: 'DELETE', url }),

    upload: (url, form, { params, signal, onProgress } = {}) =>
      requestJson({
        method: 'POST',
        url,
        params,
        signal,
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: timeoutMs ?? UPLOAD_TIMEOUT_MS,
        onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
      }),

    downloadFile,

    /** Aborts running and later requests, so that no response arrives after the account has changed. */
    close() {
      isClosed = true;
      activeControllers.forEach((controller) => controller.abort());
    },
  };
}
